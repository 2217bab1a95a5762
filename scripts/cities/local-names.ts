// GeoNames lists a city's alternate names without a language or a date. The script of a name gives its language, and
// its similarity to the current English name separates मुंबई (Mumbai) from बम्बई (Bombay).
import { LOCAL_NAME_LANGUAGES, toSearchKey } from '@/domain/places';

const MIN_SIMILARITY = 0.6;

/** Hindi excludes Marathi letters, both exclude Sanskrit endings, and Bengali excludes Assamese letters. */
const NAME_PATTERNS = {
  hi: /^(?!.*(ळ|ॅ|ॲ|्$|ः$))[\p{sc=Devanagari}\p{Cf} -]+$/u,
  ta: /^[\p{sc=Tamil}\p{Cf} -]+$/u,
  te: /^[\p{sc=Telugu}\p{Cf} -]+$/u,
  ml: /^[\p{sc=Malayalam}\p{Cf} -]+$/u,
  kn: /^[\p{sc=Kannada}\p{Cf} -]+$/u,
  mr: /^(?!.*(्$|ः$))[\p{sc=Devanagari}\p{Cf} -]+$/u,
  bn: /^(?!.*(ৰ|ৱ))[\p{sc=Bengali}\p{Cf} -]+$/u,
};

/** The Indic blocks of Unicode have this size and a common layout. */
const INDIC_BLOCK_SIZE = 0x80;
const DEVANAGARI_START = 0x900;

/** Consonants that transliteration interchanges. Vowels, `h` and `y` belong to no class. */
const CONSONANT_CLASSES = ['kgqकखगघ', 'sjzचछजझशषस', 'tdटठडढतथदध', 'pbfvwपफबभव', 'nmंङञणनऩम', 'rरऱृ', 'lलळऴ'];

function toDevanagari(letter: string): string {
  return String.fromCharCode(DEVANAGARI_START + (letter.charCodeAt(0) % INDIC_BLOCK_SIZE));
}

/** Returns the pairs of consecutive consonant classes in `name`, including those with its start and its end. */
function listConsonantPairs(name: string): Set<string> {
  const letters = toSearchKey(name)
    .replace(/[\u0900-\u0d7f]/g, toDevanagari)
    .replace(/c[hei]/g, 's')
    .replace(/c/g, 'k')
    .replace(/x/g, 'ks')
    .replace(/zh/g, 'l');
  const classes = [...letters]
    .map((letter) => CONSONANT_CLASSES.findIndex((consonants) => consonants.includes(letter)))
    .filter((classIndex) => classIndex >= 0)
    .filter((classIndex, index, classIndices) => classIndex !== classIndices[index - 1]);
  return new Set([...classes, '$'].map((classIndex, index) => `${classes[index - 1] ?? '^'}${classIndex}`));
}

/** Returns the Dice coefficient of the consonant pairs of two names, from 0 to 1. */
function computeSimilarity(firstName: string, secondName: string): number {
  const firstPairs = listConsonantPairs(firstName);
  const secondPairs = listConsonantPairs(secondName);
  const sharedCount = [...firstPairs].filter((pair) => secondPairs.has(pair)).length;
  return (2 * sharedCount) / (firstPairs.size + secondPairs.size);
}

/** Returns the transliteration of `name` in each of LOCAL_NAME_LANGUAGES, or '' where `alternateNames` has none. */
export function selectLocalNames(name: string, alternateNames: string[]): string[] {
  return LOCAL_NAME_LANGUAGES.map((language) => {
    const [closestName = ''] = alternateNames
      .filter((candidate) => NAME_PATTERNS[language].test(candidate))
      .filter((candidate) => computeSimilarity(name, candidate) >= MIN_SIMILARITY)
      .sort((first, second) => computeSimilarity(name, second) - computeSimilarity(name, first));
    return closestName.trim();
  });
}
