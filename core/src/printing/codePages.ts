import anyAscii from 'any-ascii';

/** The byte of each letter beyond ASCII. */
export type CodePage = ReadonlyMap<string, number>;

const codePage = (upperHalf: string): CodePage =>
  new Map([...upperHalf].map((letter, index) => [letter, 0x80 + index]));

export const CP437 = codePage(
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜ¢£¥₧ƒáíóúñÑªº¿⌐¬½¼¡«»░▒▓│┤╡╢╖╕╣║╗╝╜╛┐' +
    '└┴┬├─┼╞╟╚╔╩╦╠═╬╧╨╤╥╙╘╒╓╫╪┘┌█▄▌▐▀αßΓπΣσµτΦΘΩδ∞φε∩≡±≥≤⌠⌡÷≈°∙·√ⁿ²■\u00A0',
);

export const CP858 = codePage(
  'ÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜø£Ø×ƒáíóúñÑªº¿®¬½¼¡«»░▒▓│┤ÁÂÀ©╣║╗╝¢¥┐' +
    '└┴┬├─┼ãÃ╚╔╩╦╠═╬¤ðÐÊËÈ€ÍÎÏ┘┌█▄¦Ì▀ÓßÔÒõÕµþÞÚÛÙýÝ¯´\u00AD±‗¾¶§÷¸°¨·¹³²■\u00A0',
);

const NOT_PLAIN_ASCII = /[^ -~]/gu;
const EMOJI_NAME = /^:.+:$/;
const QUESTION_MARKS = '؟？﹖՞፧';

const transliterate = (letter: string): string => {
  if (QUESTION_MARKS.includes(letter)) {
    return '?';
  }
  // The library passes control bytes through, and gives "?" for letters that it doesn't know.
  return anyAscii(letter).replace(NOT_PLAIN_ASCII, '').replace(/\?/g, '');
};

/**
 * One line of text in which each character is one printed column and one byte
 * of the code page, and none is a command. Emoji are left out, unless they are
 * all there is: then they are named.
 */
export const toPrintable = (text: string, page: CodePage): string => {
  const spaced = text
    .normalize('NFC')
    .replace(/\u00AD/g, '')
    .replace(/\s/g, ' ');
  const convert = (replacement: (letter: string) => string): string =>
    spaced
      .replace(NOT_PLAIN_ASCII, letter =>
        page.has(letter) ? letter : replacement(letter),
      )
      .replace(/ +/g, ' ')
      .trim();
  return (
    convert(letter => transliterate(letter).replace(EMOJI_NAME, '')) ||
    convert(transliterate)
  );
};
