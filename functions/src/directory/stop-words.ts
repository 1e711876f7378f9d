import { splitWords } from './words';

function parsePhrases(commaSeparatedPhrases: string): string[][] {
  return commaSeparatedPhrases.split(',').map(splitWords);
}

/** Words of place, grammar, price and urgency, which most matching listings do not contain. */
export const FILLER_PHRASES = parsePhrases(`
  near, nearby, nearest, closest, around, here, area, local, dekat, berdekatan, terdekat,
  berhampiran, sekitar, sini, kawasan, daerah, panggilan, 附近, 最近, 哪里, 上门,

  a, an, the, and, for, to, in, at, of, is, not, i, me, my, need, want, find, looking,
  someone, dan, di, ke, kat, yang, untuk, saya, nak, mau, cari, perlu, butuh, tak, tidak, gak,
  nggak, 的, 了, 我家, 我, 要, 找, 有, 不,

  cheap, affordable, best, good, price, urgent, emergency, now, today, 24 hour, 24 hours,
  24h, murah, terbaik, bagus, harga, biaya, segera, kecemasan, darurat, 24 jam, 便宜, 推荐, 价格,
  价钱, 紧急, 24小时
`);

/** Words that apply to many trades. */
const TRADE_PHRASES = parsePhrases(`
  service, services, repair, repairs, fix, install, installation, broken, shop, company,
  technician, contractor, class, classes, lessons, servis, khidmat, perkhidmatan, jasa, baiki,
  perbaikan, reparasi, pasang, rosak, rusak, tukang, kedai, toko, teknisi, kontraktor, kelas,
  kursus, les, 服务, 维修, 修理, 修, 安装, 坏, 师傅, 公司, 店, 班, problem, masalah, 问题
`);

export const STOP_PHRASES = [...FILLER_PHRASES, ...TRADE_PHRASES];

/** Lists the indexes of the `words` that belong to one of `phrases`. */
export function listStopWordIndexes(words: string[], phrases: string[][]): number[] {
  return words.flatMap((_, start) =>
    phrases
      .filter((phrase) => phrase.every((word, offset) => words[start + offset] === word))
      .flatMap((phrase) => phrase.map((_word, offset) => start + offset)),
  );
}
