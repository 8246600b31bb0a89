import type { Player } from '@league/model';

const words = (text: string): string[] => text.trim().split(/\s+/);

const FIRST_NAMES = words(`
  Amari Anders Andre Anton Bastian Bo Cal Cedric Cole Corin Dario Darnell Dashiell Deon Desmond
  Dorian Eli Emeka Émile Enzo Ezra Felix Gideon Hakim Hollis Idris Ignas Ismael Jabari Jalen Jarek
  Joaquín Jonah Jovan Kellan Kendrick Kofi Lamar Lennox Luka Malik Marcel Marlon Mateo Micah Miles
  Nico Nolan Omar Otis Quentin Rafael Reggie Remy Roman Sekou Silas Tariq Teo Tobias Tomáš Trey
  Tyrell Vince Wes Xavier Zeke
`);

const SURNAME_STARTS = words(`
  Alder Ash Bram Brack Cald Carr Dun Dray Elling Ever Fair Fenn Gar Gold Hal Haver Ingle Jess Kess
  Kirk Lang Lock Mar Mill Nether Nor Oak Pell Pen Quill Rad Rook Sel Stan Thorn Tal Under Vander
  Wex Whit Yar
`);

const SURNAME_ENDS = words('bury by combe croft dale ford gate ley more ridge ton well wick worth');

/** Accents, apostrophes and long names, as on any real roster. */
const RARE_SURNAMES = words(`
  Adeyemo-Castellane Akinwande Bagdonėlis Beauséjour Brezović Çelikkan D'Avella Diakhaté Drăgulin
  Etxeberri Fofanah Gaudreaux Hämeenoja Ishikane Jovetić Kalnietas Karagiannakis Lindqvarn Mbengala
  N'Doure Nwachuka O'Dorrell Okonjaro Peñalosa Quiñonero Radošić Sarrazin-Whitlock Tshibanga
  Valdésar Živanić
`);

const nth = (list: string[], index: number): string => list[index % list.length] ?? '';

/** An invented name. The lists' lengths share no factor, so a league's surnames never repeat. */
export function inventName(index: number): Pick<Player, 'firstName' | 'lastName'> {
  const common = nth(SURNAME_STARTS, index * 11) + nth(SURNAME_ENDS, index * 5);
  return {
    firstName: nth(FIRST_NAMES, index * 29),
    lastName: index % 16 === 0 ? nth(RARE_SURNAMES, (index / 16) * 7) : common,
  };
}
