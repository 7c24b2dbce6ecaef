/** A path or a provider's text must not be able to drive the terminal. */
const asText = (text: string): string => text.replace(/[^\P{Cc}\n]/gu, '?');

export const print = (text: string): void => console.log(asText(text));
export const printError = (text: string): void => console.error(asText(text));
