import { MAX_SUBJECT_TEXT_LENGTH } from '../../project/schema';
import { foldText, isHanCharacter } from './fold-text';

export interface SubjectTextValidation {
  /** The value for `Project.subjectText`: composed, trimmed and with single spaces. */
  readonly text: string;
  /**
   * `empty` and `tooLong` are invalid. `symbolsOnly` and `unreadableScript` are valid subjects
   * that the model cannot read, so their markers must be placed manually.
   */
  readonly status: 'readable' | 'empty' | 'tooLong' | 'symbolsOnly' | 'unreadableScript';
}

function isReadableCharacter(character: string): boolean {
  return /[a-z0-9&]/.test(character) || isHanCharacter(character);
}

function getStatus(text: string): SubjectTextValidation['status'] {
  if (text === '') return 'empty';
  if (Array.from(text).length > MAX_SUBJECT_TEXT_LENGTH) return 'tooLong';
  const characters = Array.from(foldText(text));
  if (characters.length === 0) return 'symbolsOnly';
  return characters.every(isReadableCharacter) ? 'readable' : 'unreadableScript';
}

/** Checks typed or pasted text. Loads no model, so it can run on every keystroke. */
export function validateSubjectText(input: string): SubjectTextValidation {
  const text = input
    .normalize('NFC')
    // Pasted text can hold soft hyphens, zero-width spaces and direction marks.
    .replace(/[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim();
  return { text, status: getStatus(text) };
}
