export const CODE_LENGTH = 6;

const removeNonDigits = (text) => text.replace(/\D/g, '');

/**
 * Returns the digits of the code in `text`, such as "123 456" or a whole line of the email. A whole
 * code that is pasted or autofilled after `previousCode` replaces it.
 */
export function extractCode(text, previousCode = '') {
  const digits = removeNonDigits(text);
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : '';
  return (addedDigits.length >= CODE_LENGTH ? addedDigits : digits).slice(0, CODE_LENGTH);
}
