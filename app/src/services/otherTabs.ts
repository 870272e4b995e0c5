/** A phone runs one copy of the app, so only the browser's twin has anything to follow. */
export const followOtherTabs: () => void = () => undefined;
