import { TIME_ZONES } from "../words/dates";
import {
  BACK_REFERENCES,
  COORDINATED_PAIRS,
  DATE_QUALIFIERS,
  FUNCTION_WORDS,
  NOUN_MODIFIERS,
  PARTICLES,
  PREPOSITIONS,
  SHOP_NOUNS,
  SUBORDINATORS,
  TIME_ADVERBS,
} from "../words/prose";
import {
  CAUSATIVE_VERBS,
  CONTACT_VERBS,
  DICTATION_VERBS,
  EVENT_NOUNS,
  FOLLOW_UP_VERBS,
  isVerb,
  PREPOSITIONAL_VERBS,
  SHOPPING_VERBS,
  TASK_NOUNS,
  TRANSFER_VERBS,
} from "../words/verbs";
import { isFiller, startsWithCommand } from "./fillers";

const ADDITIVE_CONNECTOR =
  /and also|and then|oh,? and|after that|, (?:also|then|plus)/i;
const CONTRASTIVE_CONNECTOR = /\b(?:but|so) $/i;
const LIST_PUNCTUATION = /[,，/+|]/;
const FIRST_PERSON_STATEMENT = /^i(?: also| still)? (?:need|have|want) /i;

function isTaskNoun({ words }) {
  return (
    TASK_NOUNS.has(words.join(" ")) ||
    (words.length > 1 && EVENT_NOUNS.has(words.at(-1)))
  );
}

/** "Wash" in "wash and dry the towels" lacks its object, and "if it rains" its main clause. */
function isComplete({ text, words, hasIntent }) {
  const [firstWord, ...rest] = words;
  if (
    !firstWord ||
    isFiller(text) ||
    SUBORDINATORS.has(firstWord) ||
    PREPOSITIONS.has(firstWord)
  )
    return false;
  if (words.every((word) => FUNCTION_WORDS.has(word))) return false;
  const isVerbList = rest.length === 1 && text.includes(",");
  const hasObject = rest.some((word) => !PARTICLES.has(word)) && !isVerbList;
  return (
    hasObject || !isVerb(firstWord) || (hasIntent && TASK_NOUNS.has(firstWord))
  );
}

/** "Sign it", "send to Sam" and "renew soon" take their object from the previous clause. */
function refersBack({ words }) {
  const hasNoObject =
    words[1] === "to" || (words.length === 2 && PARTICLES.has(words[1]));
  return (
    (TRANSFER_VERBS.has(words[0]) && hasNoObject) ||
    (!TASK_NOUNS.has(words[0]) && TIME_ADVERBS.has(words.slice(1).join(" "))) ||
    words.slice(0, 3).some((word) => BACK_REFERENCES.has(word))
  );
}

/** Returns whether the clause is only a time with its zone: "5pm EST". */
function isZonedTime({ text, words }) {
  return /^\d/.test(text) && words.length <= 4 && TIME_ZONES.has(words.at(-1));
}

/** "Call the bank and ask about fees" and "go to the shop and buy milk" are one task each. */
function statesPurpose(left, right) {
  const namesOtherPerson = /^\S+ [A-Z]/.test(right.text);
  return (
    (CONTACT_VERBS.has(left.words[0]) &&
      FOLLOW_UP_VERBS.has(right.words[0]) &&
      !namesOtherPerson) ||
    (SHOP_NOUNS.has(left.words.at(-1)) && SHOPPING_VERBS.has(right.words[0]))
  );
}

/** With no separator, only "I need to" or, in dictation, a verb starts a task. */
function isUnmarkedBoundary(left, right) {
  const lastWord = left.words.at(-1);
  const [verb, object] = right.words;
  if (
    SUBORDINATORS.has(lastWord) ||
    (CAUSATIVE_VERBS.has(left.words[0]) && left.words.length === 2)
  )
    return false;
  if (right.hasIntent) return true;
  const isNounUse =
    (NOUN_MODIFIERS.has(lastWord) &&
      !FUNCTION_WORDS.has(object) &&
      left.words.at(-2) !== "the") ||
    (PREPOSITIONS.has(object) && !PREPOSITIONAL_VERBS.has(verb)) ||
    DICTATION_VERBS.has(object);
  return (
    (isVerb(left.words[0]) || left.hasDate) &&
    !FUNCTION_WORDS.has(lastWord) &&
    !isNounUse &&
    startsWithCommand(right.text)
  );
}

function isListBoundary(left, right, { isEnumeration, isCommandList }) {
  if (startsWithCommand(right.text)) return true;
  if (isTaskNoun(right))
    return isEnumeration || right.hasDate || isTaskNoun(left);
  // "Buy milk, water bottles" and "email Sam, Ana Lee" list objects.
  if (
    SHOPPING_VERBS.has(left.words[0]) ||
    /^[A-Z]/.test(right.text) ||
    !isComplete(right) ||
    FUNCTION_WORDS.has(right.words[0])
  )
    return false;
  const areBothCommands =
    isVerb(left.words[0]) && isVerb(right.words[0]) && !left.text.includes(",");
  return (
    (right.words.length > 1 && (isCommandList || areBothCommands)) ||
    (isEnumeration && isTaskNoun(left))
  );
}

/**
 * Returns whether `separator` divides two tasks. `left` and `right` are `{ text, words, hasIntent,
 * hasDate }`, and `sentence` is `{ isEnumeration, isCommandList }`.
 */
export function isTaskBoundary(left, separator, right, sentence) {
  const isListSeparator = LIST_PUNCTUATION.test(separator);
  if (
    (isListSeparator || /then/i.test(separator)) &&
    isTaskNoun(left) &&
    isTaskNoun(right)
  )
    return true;
  if (
    !isComplete(left) ||
    right.words.length === 0 ||
    isZonedTime(right) ||
    isFiller(right.text) ||
    refersBack(right)
  )
    return false;
  if (separator === " ") return isUnmarkedBoundary(left, right);
  if (CONTRASTIVE_CONNECTOR.test(separator))
    return right.hasIntent && isVerb(left.words[0]);
  if (right.hasIntent || ADDITIVE_CONNECTOR.test(separator)) return true;
  if (left.hasDate && right.hasDate && !DATE_QUALIFIERS.has(right.words[0]))
    return true;
  if (statesPurpose(left, right)) return false;
  if (isListSeparator) return isListBoundary(left, right, sentence);

  if (COORDINATED_PAIRS.has(`${left.words.at(-1)} and ${right.words[0]}`))
    return false;
  const isLeftTask =
    isVerb(left.words[0]) ||
    left.hasIntent ||
    left.hasDate ||
    isTaskNoun(left) ||
    /then|also/i.test(separator);
  return (
    isLeftTask &&
    (startsWithCommand(right.text) || FIRST_PERSON_STATEMENT.test(right.text))
  );
}
