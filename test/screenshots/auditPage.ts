/** Runs in the page, so it references nothing outside itself. Returns one line for each finding. */
export function auditPage() {
  const minTargetSizePx = 44;
  const minContrastRatio = 4.5;
  const controlRoles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const controlSelector = ['input', 'textarea', ...controlRoles.map((role) => `[role=${role}]`)];

  function getAncestors(element) {
    return element ? [element, ...getAncestors(element.parentElement)] : [];
  }

  function findVisible(selector) {
    return [...document.querySelectorAll(selector)].filter(
      (element) => element.offsetWidth > 0 && !element.closest('[aria-hidden=true]'),
    );
  }

  function parseColor(color) {
    const [red, green, blue, alpha = 1] = color.match(/[\d.]+/g).map(Number);
    return { channels: [red, green, blue], alpha };
  }

  function getLuminance({ channels }) {
    const [red, green, blue] = channels
      .map((channel) => channel / 255)
      .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  }

  /** Against the nearest opaque ancestor; images and siblings behind the text are ignored. */
  function getContrastRatio(element) {
    const background = getAncestors(element)
      .map((ancestor) => parseColor(getComputedStyle(ancestor).backgroundColor))
      .find(({ alpha }) => alpha === 1);
    if (!background) return Infinity;
    const luminances = [parseColor(getComputedStyle(element).color), background].map(getLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
  }

  function auditControl(element) {
    const name = element.ariaLabel ?? element.textContent;
    const { offsetWidth, offsetHeight } = element;
    return [
      !name && `no name: ${element.role ?? element.tagName}`,
      Math.min(offsetWidth, offsetHeight) < minTargetSizePx &&
        `target of ${offsetWidth}x${offsetHeight} px: ${name}`,
    ];
  }

  function auditPlaceholder(input) {
    const { fontWeight, fontSize, fontFamily, paddingLeft, paddingRight } = getComputedStyle(input);
    const context = document.createElement('canvas').getContext('2d');
    context.font = `${fontWeight} ${fontSize} ${fontFamily}`;
    const contentWidthPx = input.clientWidth - parseFloat(paddingLeft) - parseFloat(paddingRight);
    const isClipped = context.measureText(input.placeholder).width > contentWidthPx;
    return isClipped && `clipped placeholder: ${input.placeholder}`;
  }

  /** The Latin words and numbers that span two lines. */
  function findBrokenWords(element) {
    const textNodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(/\w+/g)].flatMap(({ 0: word, index }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        return lineTops.size > 1 ? word : [];
      }),
    );
  }

  function auditText(element) {
    const text = element.textContent;
    const { left, right } = element.getBoundingClientRect();
    const canScrollHorizontally = getAncestors(element).some(
      (ancestor) => getComputedStyle(ancestor).overflowX === 'auto',
    );
    const isTruncated =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 4;
    return [
      /\[missing |%\{/.test(text) && `untranslated: ${text}`,
      isTruncated && `truncated: ${text}`,
      ...findBrokenWords(element).map((word) => `broken word: ${word}`),
      !canScrollHorizontally && (left < 0 || right > innerWidth) && `outside the viewport: ${text}`,
      getContrastRatio(element) < minContrastRatio && `low contrast: ${text}`,
    ];
  }

  const findings = [
    ...findVisible(controlSelector.join()).flatMap(auditControl),
    ...findVisible('input:placeholder-shown').map(auditPlaceholder),
    ...findVisible('[dir=auto]:not(input, textarea)').flatMap(auditText),
  ];
  return [...new Set(findings.filter(Boolean))];
}
