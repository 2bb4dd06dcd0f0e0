/** A phone has no document to name. */
export const useDocumentTitle: (title: string) => void = () => undefined;
