/** The seven books that are indexed by point, in display order. */
export const BOOKS = [
  { id: 'lingshu', title: '灵枢', pinyin: 'Lingshu' },
  { id: 'jiayi', title: '针灸甲乙经', pinyin: 'Zhenjiu Jiayi Jing' },
  { id: 'dacheng', title: '针灸大成', pinyin: 'Zhenjiu Dacheng' },
  { id: 'zisheng', title: '针灸资生经', pinyin: 'Zhenjiu Zisheng Jing' },
  { id: 'daquan', title: '针灸大全', pinyin: 'Zhenjiu Daquan' },
  { id: 'wendui', title: '针灸问对', pinyin: 'Zhenjiu Wendui' },
  { id: 'juying', title: '针灸聚英', pinyin: 'Zhenjiu Juying' },
];

/** The source of the passages on the five movements and six qi. */
export const SUWEN = { id: 'suwen', title: '素问', pinyin: 'Suwen' };

export function getBook(id) {
  return BOOKS.find((book) => book.id === id);
}
