export const browser = globalThis.browser ?? globalThis.chrome;
