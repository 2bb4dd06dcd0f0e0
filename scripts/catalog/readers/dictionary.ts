/** Returns the headwords of SCOWL's British English spelling dictionary, in lowercase. */
export async function readDictionaryWords(): Promise<string[]> {
  // The package uses top-level await, so `require` cannot load it.
  const { default: dictionary } = await import('dictionary-en-gb');
  const text = new TextDecoder().decode(dictionary.dic).toLowerCase();
  // Each line is a headword, optionally followed by a slash and Hunspell's affix flags.
  return text.match(/^[a-z]+(?=\/|$)/gm) ?? [];
}
