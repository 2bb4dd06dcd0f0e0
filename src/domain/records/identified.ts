/** A record's data together with its id. */
export type Identified<Data> = Data & { id: string };
