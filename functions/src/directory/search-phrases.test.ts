import { applyPlan, createListingPerSubcategory } from '@tests/support/indexed-listings';

import { createFallbackPlan, createSearchPlan } from './search-plan';

const LISTINGS = createListingPerSubcategory();

/** Model-written searches in the four languages, separated by commas. */
const SEARCHES_BY_CATEGORY_ID = {
  plumbing: `
    burst pipe, paip bocor, 水管爆了, tukang ledeng terdekat, plumber near me,
    ＰＬＵＭＢＥＲ, paip   bocor, burst pipes, my sink is leaking, toilet blocked,
    fix toilet, baiki paip, tukang paip murah, plumber 24 jam, emergency plumber,
    plumber Puchong, tandas sumbat, pipe bocor, kloset mampet, kerannya bocor, 马桶塞了,
    厕所堵了, 水龙头漏水, 通水管, water heater repair, leaking tap, servis pompa air,
    tukangpaip, 水管維修, kitchen sink clogged, my pipe burst, broken pipe, urgent plumber,
    plumber 24 hours, need a plumber, fix pipe, kitchen sink leaking, paip rosak,
    paip dapur bocor, 水管爆裂, sinki sumbat, wc tersumbat, toilet flush broken,
    tukang ledeng Depok, 热水器坏了`,
  'air-conditioning': `
    aircond tak sejuk, servis AC, aircond, AC, aircon not cold, repair aircond,
    aircond service near me, air con, air-cond, air conditioning, ac gak dingin, ACnya bocor,
    cuci aircond, pasang ac, 冷气不冷, 冷气, 冷氣維修, 空调不制冷, ｓｅｒｖｉｓ　ＡＣ,
    aircon servicing, service AC Bekasi, a/c repair, 冷气漏水, aircond bunyi bising,
    AC netes air, cheap aircon cleaning, 装冷气, tambah freon`,
  'car-repair': `
    car service near me, baiki kereta, bengkel mobil terdekat, ac mobil, car aircon, 修车,
    mechanics, workshop kereta, service kereta`,
  electrical: `
    electricians, tukang listrik panggilan, electrician Shah Alam, listrik mati, 跳电了,
    电工师傅, wiring rumah, no electricity, tukang elektrik, pasang stop kontak,
    rewiring house`,
  locksmith: `
    locksmith 24 hours, lost keys, kunci rosak, 开锁师傅, tukang kunci terdekat,
    kunci kereta hilang, 门锁坏了`,
  'pest-control': `
    cockroaches, termites, anai anai, basmi tikus, 灭白蚁, bedbugs, rat problem,
    semprot nyamuk`,
  'appliance-repair': `
    fridge not cold, washing machine repair, peti ais rosak, 洗衣机坏了, 修冰箱,
    service mesin cuci, oven repair`,
  'phone-repair': `
    iphone repair, repair fon, servis hp terdekat, 手机屏幕坏了, kedai repair phone,
    tukar skrin iphone, ganti baterai hp`,
  'computer-repair': 'laptop rosak, 电脑坏了, fix my computer',
  roofing: 'roof leaking, genteng bocor, 屋顶漏水了',
  'tyres-batteries': `
    tambal ban terdekat, kedai tayar, tyre shop, car batteries, 换轮胎, tayar pecah,
    ganti aki mobil`,
  towing: 'tow truck near me, 拖车服务',
  movers: `
    lori pindah rumah, house movers, 搬家公司, jasa pindahan murah, lorry rental,
    sewa lori 3 tan`,
  'house-cleaning': 'part-time maid, cleaner rumah, 钟点女佣',
  hair: 'barber near me, gunting rambut lelaki, 理发店',
  cakes: 'birthday cakes, kek birthday, 订蛋糕',
  photography: 'wedding photographer, jurugambar kahwin',
  tuition: 'math tutor, tuisyen matematik, 数学补习, les privat SD',
  fitness: 'swimming lessons',
  massage: 'pijat panggilan, urut badan',
  painting: 'cat rumah, painters',
  laundry: 'dobi layan diri, laundry terdekat',
  tailoring: 'jahit baju',
  'car-wash': 'carwash near me, basuh kereta',
  'motorcycle-repair': 'bengkel motor terdekat',
  catering: 'katering kahwin, catering halal',
  childcare: 'nanny near me, 找保姆',
  gardening: 'grass cutter, potong rumput murah',
  'pet-care': 'grooming kucing, 狗狗美容',
  legal: 'lawyers in KL',
  florists: 'flower delivery',
  makeup: 'makeup pengantin',
  'septic-tank': 'sedot wc 24 jam',
  accounting: 'tax agent',
};

function findCategoryIds(text: string) {
  const matches = applyPlan(LISTINGS, createSearchPlan(text, null));
  const fallbackPlan = matches.length === 0 ? createFallbackPlan(text, null) : null;
  return (fallbackPlan ? applyPlan(LISTINGS, fallbackPlan) : matches).map(
    ({ categoryId }) => categoryId,
  );
}

describe.each(Object.entries(SEARCHES_BY_CATEGORY_ID))('%s', (categoryId, searches) => {
  test.each(searches.split(',').map((text) => text.trim()))(
    'is the only result of "%s"',
    (text) => {
      expect(findCategoryIds(text)).toEqual([categoryId]);
    },
  );
});

test.each([
  ['漏水了', 'plumbing'],
  ['汽车坏了', 'car-repair'],
  ['kulkas tidak dingin', 'appliance-repair'],
  ['kipas siling rosak', 'electrical'],
  ['装修公司', 'general-contractor'],
])('the results of "%s" include %s', (text, categoryId) => {
  expect(findCategoryIds(text)).toContain(categoryId);
});

test.each(['air ticket', 'car insurance', 'dentist near me', 'klinik gigi', '牙医', '永顺发'])(
  '"%s" finds no category',
  (text) => {
    expect(findCategoryIds(text)).toEqual([]);
  },
);
