import type { Language } from '../settings';

export interface Grammar {
  /** Lower case with accents, which distinguish "te" from "té". */
  stopWords: Set<string>;
  /** Words that introduce a subject without changing its picture: "go" in "go to the park". */
  carrierWords: Set<string>;
  /** Tested against normalized words joined by spaces. */
  negation: RegExp;
  /** Applied in order, they map a word's singular and plural to the same key. */
  pluralRules: [pattern: RegExp, replacement: string][];
  /** Removed from an unknown word before it is matched as a prefix. */
  inflectionSuffix: RegExp;
}

function createWordSet(words: string): Set<string> {
  return new Set(words.trim().split(/\s+/));
}

export const GRAMMARS: Record<Language, Grammar> = {
  en: {
    stopWords: createWordSet(`
      a an the some my your our his her i im m s d ll we me it is am are be to
      of for with at in on and can could would let lets please very`),
    carrierWords: createWordSet(`
      want need like go going have get put eat drink play watch see listen feel
      more time`),
    negation:
      /\b(not?|never|none|nothing|without|cannot|hate|dislike|(do|does|did|is|are|was|ca|wo|would|have)n ?t)\b/,
    pluralRules: [
      [/(?<=..[^s])s$/, ''],
      [/(?<=..[sxzhoi])e$/, ''],
      [/(?<=..)y$/, 'i'],
    ],
    inflectionSuffix: /((?<=(.))\2)?(ing|ed|er|ly|y|ie)$/,
  },
  fr: {
    stopWords: createWordSet(`
      le la les l un une des du de d au aux à a en dans sur avec pour chez et
      mon ma mes ton ta tes je j on me m se s c ce est suis ai y très stp svp`),
    carrierWords: createWordSet(`
      veux voudrais aime envie besoin aller va vais faire prendre mettre manger
      boire jouer regarder voir ecouter encore sens`),
    negation: /\b(ne?|pas|non|plus|jamais|rien|sans|aucune?|deteste|marre)\b/,
    pluralRules: [[/(?<=...)[sx]$/, '']],
    inflectionSuffix: /(ette|age|ons|ez|er|ir|ee|e)$/,
  },
  es: {
    stopWords: createWordSet(`
      el la los las un una unos unas de del al a en con por favor y mi mis tu
      tus yo me te se lo es estoy tengo muy mucho mucha`),
    carrierWords: createWordSet(`
      quiero necesito gusta gustan ir vamos voy hacer poner tomar comer beber
      jugar ver escuchar mas siento hora`),
    negation: /\b(no|ni|nunca|nada|sin|tampoco|ningun[oa]?|odio)\b/,
    pluralRules: [
      [/(?<=...)s$/, ''],
      [/(?<=..[lnrdjyc])e$/, ''],
      [/z$/, 'c'],
    ],
    inflectionSuffix:
      /(c?it[oa]|[aei]r(se|me|te)?|[ai]d[oa]|ando|iendo|[aeo])$/,
  },
};
