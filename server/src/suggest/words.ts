import { MAX_TYPED_LENGTH } from '@junkyard/contract';
import { joinYearPhrases } from './years';

/** Words that people type around a car. Some are in names too: Honda Fit, Town Car. */
const ASIDES = new Set(
  `a an and any are between for from i in is it looking me my need of off on or out the to want with
  fit fits find get near new old used donor part parts car cars truck trucks pickup suv van wagon
  sedan coupe hatchback convertible year model gen generation auto automatic manual diesel
  left right front rear back driver drivers passenger side upper lower inner outer
  black blue brown gold gray green grey maroon orange purple red silver tan white yellow
  airbag alternator axle battery bed belt box brake brakes bumper cab caliper cap cluster column
  compressor computer console control cover dash differential door doors driveshaft ecu engine
  exhaust fan fender fenders frame fuel gas gearbox glass grill grille handle harness hatch head
  headlight headlights hood hub interior intake lamp lid light lights manifold mirror mirrors module
  motor panel plug plugs power pump quarter rack radiator radio regulator relay rim rims roof seat
  seats sensor spark starter steering strut switch tail tailgate taillight tank tire tires top
  trans tranny transmission trim trunk turbo wheel wheels window windshield wiper wiring`.split(
    /\s+/,
  ),
);

/** More than anyone types for one car, and few enough for one bit each. */
const MOST_WORDS = 24;

export interface Word {
  text: string;
  /** The word's own bit, so that a set of words is a number. */
  bit: number;
  isAside: boolean;
  /** The last word, which may be half typed. */
  isLast: boolean;
}

export function splitWords(typed: string): Word[] {
  const plain = typed
    .slice(0, MAX_TYPED_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}|\p{Cf}|['’‘`]/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/\s+/g, ' ');
  const texts = joinYearPhrases(plain)
    .split(/[^a-z0-9&+<>=/.-]+/)
    .map((text) => text.replace(/^[-./]+|[./]+$/g, ''))
    .filter((text) => text !== '')
    .slice(0, MOST_WORDS);
  return texts.map((text, index) => ({
    text,
    bit: 1 << index,
    isAside: ASIDES.has(text) || text === '&',
    isLast: index === texts.length - 1,
  }));
}

export function bitsOf(words: readonly Word[]): number {
  return words.reduce((bits, { bit }) => bits | bit, 0);
}

export function textOf(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}
