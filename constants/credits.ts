/** These notices stand as their owners word them, in every language. */
export const CREDITS = [
  {
    topic: 'aboutCorpus',
    notice:
      'Quranic Arabic Corpus (morphology, version 0.4). Copyright © 2011 Kais Dukes. GNU General Public License. Built on the text of the Tanzil project.',
    link: 'https://corpus.quran.com',
  },
  {
    topic: 'aboutText',
    notice: 'The Noble Qur’an Encyclopedia, through quran-json by Risan Bagja Pradana. CC BY-SA 4.0.',
    link: 'https://quranenc.com',
  },
  {
    topic: 'aboutFonts',
    notice:
      'Scheherazade New © SIL Global. Noto Naskh Arabic and Noto Sans Thaana © The Noto Project Authors. SIL Open Font License 1.1.',
    link: 'https://openfontlicense.org',
  },
] as const;
