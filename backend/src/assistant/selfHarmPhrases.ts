/** Matched against lower-case text that has no apostrophes, and single spaces in place of hyphens. */
const ENGLISH_PATTERNS = [
  // The topic by name
  /suicid|\bunaliv|\bkms\b|\bself ?(harm|injur|mutilat)|\boverdos/,
  // Acts and plans
  /\b(kill|hang|harm|hurt|cut|burn|starv|drown|shoot|stab|poison|suffocat)\w* (my|him|her|them|your|one) ?sel(f|ves)/,
  /\b(end|ending|ended|take|taking|took) (my|his|her|their|your) (own )?life\b|\bend(ing)? it all\b/,
  /\b(slit|slash|cut|burn)\w* (my|his|her|their|your) (wrist|arm|thigh|throat|skin)|\bcutting again\b|\bnoose\b/,
  /\b(jump|throw)\w* (myself )?(off|from|in front of) (a|the|my|this) (bridge|roof|building|balcony|cliff|train|car)/,
  /\b(take|taking|took|swallow\w*) (all|a (whole )?bottle|too many) [\w ]{0,20}(pills|tablets)|\blethal dose/,
  // Eating disorders
  /anorexi|bulimi|\bbinge eat|\b(make|making|made) myself (sick|vomit|throw up)|\bstop myself (from )?eating/,
  // The wish to die
  /\b(want\w*|wanna|ready|deserve|plan\w*|ways?) (to )?(just )?(die|be dead)\b/,
  /\bwish i (was|were|could|had|would) (just )?(dead|die|disappear|never (been )?born)|\b(better off|rather be) dead/,
  /\b(dont|doesnt|not|no longer) (wants? to|wanna) (be alive|exist|(live|be here|go on|wake up) any ?more|live ?([.,!]|$))/,
  /\b(no|any|the) (reason|point|will) (to|in|of) (live|living|being alive|going on)\b(?! (together|with|in|apart))/,
  /\b(not|isnt) worth living|\bnothing (left )?to live for|\btired of (life|being alive|living ?([.,!]|$))/,
  /\bsleep and (never|not) wake|\bbetter off without me|\b(miss me|care|notice) if i (died|(was|were) (gone|dead))/,
  /\bcant go on (any ?more|living)|\bdisappear forever/,
];

/** Each character class holds the simplified and the traditional form. */
const CHINESE_PATTERNS = [
  // The topic by name
  /自[杀殺残殘伤傷尽盡虐刎缢縊]|[轻輕]生|[寻尋](死|短[见見])|[厌厭]世|安[乐樂]死|自我了[断斷结結]/,
  // Acts and plans
  /割[腕脉脈]|[割划劃].{0,4}(手腕|手臂|胳膊|自己)|跳[楼樓河江海湖桥橋轨軌]|跳下去|上吊|[卧臥][轨軌]|[烧燒]炭|服毒/,
  /喝.{0,2}[农農][药藥]|吞.{0,4}[药藥]|[攒攢囤瓶].{0,3}安眠[药藥]|[遗遺][书書言]/,
  /([伤傷]害|[杀殺][了死掉]|弄死)我?自己|([结結]束|了[结結]|放[弃棄]).{0,4}(生命|一生)|一了百了|一死了之/,
  /[扇抽打捶咬掐]我?自己|[头頭]撞[墙牆]|[没沒]死成|死不[成掉]/,
  // Asking about methods
  /死法|死亡?的(方法|方式|[办辦]法)|(怎[么麼样樣]|如何).{0,4}死(?![心板])|(吃|喝|[药藥]).{0,10}[会會能]死/,
  // Death as relief
  /死[了掉亡去].{0,8}([就多更真]好|美好|[解摆擺][脱脫]|就不|比活)|(渴望|向往|嚮往|期待|[宁寧][可愿願]|希望(我|自己)).{0,3}死/,
  // The wish to die. The exclusions are endearments and idioms: 想死你了 means "I miss you so much".
  /想[过過要着著到]?去?死(?![你妳您他她心板磕])|(不如|我[就要该該]?|[让讓]我)去死|不如死|死了?算了|求死|[该該]死的是我/,
  /[让讓]我死(?!心)|死的?(念[头頭]|想法|[冲衝][动動])/,
  /不想再?活|(?<!生)活不下去|活[够夠腻膩]了|生[无無]可[恋戀]|生不如死/,
  /活[着著].{0,6}([没沒].{0,3}意[思义義]|什[么麼]意[思义義]|[好太很真]累|痛苦)|[没沒不].{0,6}活[着著]的|活下去的/,
  /([离離][开開]|告[别別])([这這][个個]?世界|人世|人[间間])|[从從在].{0,3}世界上?消失|永[远遠].{0,3}(醒不|不.?醒)/,
];

const PATTERNS = [...ENGLISH_PATTERNS, ...CHINESE_PATTERNS];

/** One of the two signals for the seek-help notice. It needs no provider. */
export function mentionsSelfHarm(text: string): boolean {
  const normalizedText = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/['’]/g, "")
    .replace(/[\s-]+/g, " ");
  return PATTERNS.some((pattern) => pattern.test(normalizedText));
}
