const LONG_NAME = 'Maximiliana Wolfeschlegel-Featherstonhau';
const LONG_GAMER_TAG = 'xX_WindowmakerMaximum_Xx';
const LONG_SCHOOL_NAME = 'Northwestern Commonwealth Polytechnic University';
const LONG_TOURNAMENT_NAME = 'Midwestern Interscholastic Winter Championship Qualifier';
const LONG_SEARCH_NAME = 'Midwest Valorant controllers with a verified GPA, class 2028';
const LARGE_COUNT = 1_204;
const COUNT_FIELDS = [
  'unread_count',
  'new_player_count',
  'interested_player_count',
  'open_reports',
  'pending_recruiters',
  'requested_schools',
  'report_count',
  'disputed',
  'conflicting',
  'agreed',
  'ready',
  'live',
  'done',
  'prospect',
  'contacted',
  'evaluating',
  'offered',
  'committed',
  'passed',
];

/** Replacements by the API's field name. */
const LONG_VALUES = {
  display_name: LONG_NAME,
  gamer_tag: LONG_GAMER_TAG,
  gamer_tag_a: LONG_GAMER_TAG,
  gamer_tag_b: LONG_GAMER_TAG,
  champion_gamer_tag: LONG_GAMER_TAG,
  school_name: LONG_SCHOOL_NAME,
  committed_school_name: LONG_SCHOOL_NAME,
  tournament_name: LONG_TOURNAMENT_NAME,
  varsity_score: 28_450,
  national_rank: 148_206,
  rank_change: -12_480,
  count: 148_206,
  ready_clip_count: 30,
  scouting_count: 128,
};

/** Tells records apart by their fields. A game keeps its name, which selects its art. */
function getLongName(record) {
  if ('starts_at' in record) return LONG_TOURNAMENT_NAME;
  if ('criteria' in record) return LONG_SEARCH_NAME;
  if ('role' in record && 'status' in record) return LONG_NAME;
  return 'logo_url' in record || 'state' in record ? LONG_SCHOOL_NAME : record.name;
}

/** A reviver for `JSON.parse`. Null and zero stay, because they select a screen's state. */
function lengthenValue(key, value) {
  if (!value) return value;
  if (key === 'name') return getLongName(this);
  if (typeof value === 'number' && COUNT_FIELDS.includes(key)) return LARGE_COUNT;
  // The podium keeps its ranks.
  if (key === 'national_rank' && value <= 3) return value;
  return LONG_VALUES[key] ?? value;
}

/** Gives every reply of the API long names and large numbers. It fits `beforeLoad`. */
export function stubLongValues(page) {
  return page.route('**', async (route) => {
    const request = route.request();
    if (request.resourceType() !== 'xhr') return route.fallback();

    const response = await route.fetch();
    const body = await response.text();
    return route.fulfill({ response, json: body ? JSON.parse(body, lengthenValue) : undefined });
  });
}
