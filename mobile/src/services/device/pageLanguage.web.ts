/** Screen readers choose their voice by it, and capitals follow its rules. */
export function setPageLanguage(code: string): void {
  document.documentElement.lang = code;
}
