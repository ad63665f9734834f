/** In a browser, react-query's online and focus managers already listen to the window's events. */
export function connectDeviceState(): void {}
