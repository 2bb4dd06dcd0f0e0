import { convertToOrdinaryCase, getComparisonKey } from '../cleaning/text';

/** Chains whose name a source misspells or gives only as a file name, in their own spelling. */
const CHAIN_NAMES = [
  "Applebee's",
  "Arby's",
  'Baskin-Robbins',
  'Burger King',
  "Carrabba's Italian Grill",
  'Chick-fil-A',
  'Cracker Barrel',
  "Denny's",
  "Domino's",
  "Dunkin' Donuts",
  "Hardee's",
  'IHOP',
  'In-N-Out Burger',
  'Jamba Juice',
  "Jersey Mike's",
  'KFC',
  'Little Caesars',
  "McDonald's",
  'Noodles & Company',
  'Olive Garden',
  'On the Border',
  "Papa John's",
  'Pizza Hut',
  'Popeyes',
  'Subway',
  'Taco Bell',
  "Taco John's",
  "TGI Friday's",
  "Wendy's",
];

const CHAIN_NAMES_BY_KEY = new Map<string, string>([
  ...CHAIN_NAMES.map((name): [string, string] => [getComparisonKey(name), name]),
  ['hungryjacksaustralia', "Hungry Jack's"],
  ['innout', 'In-N-Out Burger'],
  ['jamba', 'Jamba Juice'],
  ['jerseymikessubs', "Jersey Mike's"],
]);

export function findKnownChain(text: string): string | undefined {
  return CHAIN_NAMES_BY_KEY.get(getComparisonKey(text));
}

/** Returns the chain that a file such as `five-guys.csv` is named after. */
export function getChainFromFileName(baseName: string): string {
  return (
    findKnownChain(baseName) ?? convertToOrdinaryCase(baseName.replaceAll('-', ' ').toUpperCase())
  );
}
