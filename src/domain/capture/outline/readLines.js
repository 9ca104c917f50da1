import {
  LINE_BREAK,
  collapseWhitespace,
  removeInvisibleCharacters,
} from "../../text";
import { joinParts } from "../strings";
import { removeBold, removeBullet } from "./readMarks";

const TAB_WIDTH = 4;
// Under a heading, or under the header row of a Markdown table.
const UNDERLINE = /^[|: ]{0,3}[-=—–─═][-=—–─═|: ]+$/;
// Word exports its second-level bullet as the letter o. Before a space, one "o" may be a word.
const WORD_BULLET = /^(\s*)o\t/;
const SPACED_WORD_BULLET = /^([ \t]*)o /gm;
const CODE_FENCE = /^```\w*$/;
// A spreadsheet quotes a cell that contains a line break.
const QUOTED_CELL = /\t"[^"\t]{1,1000}"(?=\t|$)|^"[^"\t]{1,1000}"(?=\t)/gm;
const CONTENT_CHARACTER = /[^\s\-=_*~#`|:+.,;•—–─═]/;

const CLOCK = "\\d\\d?[:.]\\d\\d(?::\\d\\d)?(?: ?[AaPp]\\.?[Mm]\\.?)?";
const DATE = "\\d{1,4}[/.-]\\d\\d?(?:[/.-]\\d{2,4})?";
const SENDER = "[^:]{1,30}";
const CHAT_PREFIX = new RegExp(
  `^(?:${[
    `\\[(?:${DATE},? ${CLOCK}|${CLOCK}(?:, ${DATE})?)\\] ${SENDER}:(?: |$)`,
    `${DATE},? ${CLOCK} - ${SENDER}: `,
    `${SENDER}, \\[${DATE},? ${CLOCK}\\]:?$`,
    `${SENDER} — (?:Today at|Yesterday at|${DATE},?) ${CLOCK}$`,
    `[A-Z][\\w.]+(?: [A-Z][\\w.]+)? \\[${CLOCK}\\](?:: |$)`,
  ].join("|")})`,
);
// Two spaces separate the sender from the time, so this is tested before whitespace is collapsed.
const SLACK_SENDER_LINE = new RegExp(`^[A-Z][a-z]+ [A-Z][a-z]+\\s{2}${CLOCK}$`);

/** Splits a list that lost its line breaks: "1. wash car 2. call Sam", "☐ wash car ☑ call Sam". */
function splitInlineList(rawText) {
  if (/^[☐☑☒]/.test(rawText)) return rawText.split(/ (?=[☐☑☒] ?\p{L})/u);
  const parts = rawText.split(/ (?=\d\d?[.)] )/);
  const isNumberedInOrder = parts.every(
    (part, index) => /^\d+[.)] /.test(part) && parseInt(part, 10) === index + 1,
  );
  return isNumberedInOrder ? parts : [rawText];
}

function replaceSpacedWordBullets(text) {
  const bulletCount = text.match(SPACED_WORD_BULLET)?.length ?? 0;
  return bulletCount > 1 ? text.replace(SPACED_WORD_BULLET, "$1• ") : text;
}

function splitLines(text) {
  return replaceSpacedWordBullets(removeInvisibleCharacters(text))
    .replace(QUOTED_CELL, (cell) => cell.replace(/[\r\n]/g, " "))
    .split(LINE_BREAK)
    .flatMap(splitInlineList);
}

function measureIndent(rawText) {
  const [whitespace] = /^\s*/.exec(rawText);
  return whitespace.replace(/[\t\u3000]/g, " ".repeat(TAB_WIDTH)).length;
}

function readLine(rawText) {
  const fullText = collapseWhitespace(rawText.replace(WORD_BULLET, "$1• "));
  const chatPrefix = SLACK_SENDER_LINE.test(rawText.trim())
    ? fullText
    : (CHAT_PREFIX.exec(fullText)?.[0] ?? "");
  const message = fullText.slice(chatPrefix.length);
  const bulletedText = removeBold(message);
  const text = removeBullet(bulletedText);
  return {
    rawText,
    text,
    indent: measureIndent(rawText),
    hasBullet: text !== bulletedText,
    isBold: message === `**${bulletedText}**`,
    note: chatPrefix.trim() || null,
  };
}

/**
 * Returns the lines of `text` that have content, as `{ rawText, text, indent, hasBullet, isBold,
 * isUnderlined, followsBlankLine, note }`. `note` is the sender and timestamp of a chat message.
 */
export function readLines(text) {
  const lines = [];
  let followsBlankLine = true;
  let senderLine = null;
  for (const rawText of splitLines(text)) {
    const line = readLine(rawText);
    if (CONTENT_CHARACTER.test(line.text) && !CODE_FENCE.test(line.text)) {
      lines.push({
        ...line,
        followsBlankLine,
        isUnderlined: false,
        note: joinParts([senderLine?.note, line.note], "\n"),
      });
      followsBlankLine = false;
      senderLine = null;
    } else if (line.note) {
      senderLine = {
        ...line,
        note: joinParts([senderLine?.note, line.note], " "),
      };
    } else {
      if (!followsBlankLine && UNDERLINE.test(rawText.trim()))
        lines.at(-1).isUnderlined = true;
      followsBlankLine = true;
    }
  }
  // With no message after it, the line was not a sender.
  return senderLine
    ? [
        ...lines,
        { ...senderLine, text: senderLine.note, note: null, followsBlankLine },
      ]
    : lines;
}
