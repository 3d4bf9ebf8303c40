const BUNDLE_URL_PATTERN = /\/_expo\/static\/js\/.+\.js$/;

/** The system text size to render at, as a multiple of the default. */
export const TEXT_SCALE = Number(process.env.TEXT_SCALE ?? 1);

if (!(TEXT_SCALE >= 1)) {
  throw new Error(`TEXT_SCALE must be a number of at least 1, got "${process.env.TEXT_SCALE}"`);
}

/** Runs in the page. It scales each text element as it mounts. */
function observeTextElements(textScale) {
  const UNSCALED_TEXT_SELECTOR =
    ':is([dir="auto"], span, input, textarea, select):not([data-scaled])';

  // react-native-web keeps the scaling props out of the DOM, so they are read from React's fibers.
  function findProp(element, propName) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    let fiber = element[fiberKey];
    while (fiber && fiber.memoizedProps?.[propName] === undefined) fiber = fiber.return;
    return fiber?.memoizedProps[propName];
  }

  function getScale(element) {
    if (findProp(element, 'allowFontScaling') === false) return 1;
    return Math.min(textScale, findProp(element, 'maxFontSizeMultiplier') ?? Infinity);
  }

  function scaleNewElements() {
    // All sizes are read before any is written, because nested text inherits its parent's.
    const entries = [...document.querySelectorAll(UNSCALED_TEXT_SELECTOR)].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getScale(element) };
    });
    for (const { element, fontSize, lineHeight, scale } of entries) {
      element.dataset.scaled = scale;
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }

  new MutationObserver(scaleNewElements).observe(document, { childList: true, subtree: true });
}

/**
 * Applies TEXT_SCALE as a phone does: to font sizes, line heights and `useWindowDimensions`, within
 * `allowFontScaling` and `maxFontSizeMultiplier`. Call it before the page loads.
 */
export async function emulateTextScale(page) {
  if (TEXT_SCALE === 1) return;

  await page.addInitScript(observeTextElements, TEXT_SCALE);
  // A browser has no such setting, so the web build holds `fontScale` as a constant.
  await page.route(BUNDLE_URL_PATTERN, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('fontScale: 1,', `fontScale: ${TEXT_SCALE},`);
    await route.fulfill({ response, body });
  });
}
