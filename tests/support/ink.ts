/**
 * Draws an element's text with its own font, and tells how far the ink stays inside the element's box on each
 * side, and into how many separate shapes it falls.
 */
export const inkOf = (locator) =>
  locator.evaluate((element) => {
    const { fontSize, fontFamily } = getComputedStyle(element);
    const range = document.createRange();
    range.selectNodeContents(element);
    const [box, line] = [element.getBoundingClientRect(), range.getBoundingClientRect()];
    const context = new OffscreenCanvas(900, 700).getContext('2d');
    context.font = `${fontSize} ${fontFamily}`;
    const ink = context.measureText(element.textContent);
    const baseline = line.top + ink.fontBoundingBoxAscent;
    const margins = [
      baseline - ink.actualBoundingBoxAscent - box.top,
      box.bottom - baseline - ink.actualBoundingBoxDescent,
      line.left - ink.actualBoundingBoxLeft - box.left,
      box.right - line.left - ink.actualBoundingBoxRight,
    ];

    context.font = `240px ${fontFamily}`;
    context.fillText(element.textContent, 100, 450);
    const { data, width } = context.getImageData(0, 0, 900, 700);
    const inked = new Set();
    for (let pixel = 0; pixel < data.length / 4; pixel++) if (data[4 * pixel + 3] > 127) inked.add(pixel);
    let shapes = 0;
    for (const first of inked) {
      shapes++;
      for (const stack = [first]; stack.length > 0;) {
        const pixel = stack.pop();
        if (inked.delete(pixel)) stack.push(pixel - 1, pixel + 1, pixel - width, pixel + width);
      }
    }
    const isLoaded = [...document.fonts].some(
      (face) => face.family.includes(fontFamily) && face.status === 'loaded',
    );
    return { margin: Math.min(...margins), shapes, font: isLoaded ? fontFamily : 'missing' };
  });

/** Whether all of an element's text lies inside it, and it inside the window's width. */
export const isWhole = (locator) =>
  locator.evaluate((element) => {
    const range = document.createRange();
    range.selectNodeContents(element);
    const [box, text] = [element.getBoundingClientRect(), range.getBoundingClientRect()];
    const isCut = [element, ...element.querySelectorAll('div')].some(
      (part) => part.scrollWidth > part.clientWidth + 1,
    );
    return (
      !isCut &&
      text.top >= box.top - 1 &&
      text.bottom <= box.bottom + 1 &&
      box.left >= -1 &&
      box.right <= innerWidth + 1
    );
  });
