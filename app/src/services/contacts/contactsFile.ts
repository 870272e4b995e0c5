import { getDocumentAsync } from 'expo-document-picker';

/** The file that the member chooses in a browser, or undefined if they choose none. */
export async function chooseContactsFile(): Promise<File | undefined> {
  const { assets } = await getDocumentAsync({ type: ['.vcf', 'text/vcard', 'text/x-vcard'], base64: false });
  return assets?.[0]?.file;
}

/** Unlike `File.text`, a FileReader also reads the UTF-16 that Windows programs write. */
export function textOf(file: File): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsText(file);
  });
}
