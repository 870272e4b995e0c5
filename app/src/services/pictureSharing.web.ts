// expo-sharing cannot share a local file from a browser.
export const sharePictureOf = undefined;
