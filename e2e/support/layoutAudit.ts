import type { Page } from "@playwright/test";

/** Runs in the page. Reports text that overflows, is clipped, or breaks inside a word. */
function findTextProblems() {
  const problems: string[] = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);

  function isClipped(element: Element | null, bounds: DOMRect): boolean {
    if (!element) return bounds.left < -1 || bounds.right > innerWidth + 1;
    const { boxShadow, overflowX, textOverflow, webkitLineClamp } = getComputedStyle(element);
    if (overflowX === "auto" || overflowX === "scroll") return false;
    if (webkitLineClamp !== "none" && element.scrollHeight > element.clientHeight + 4) return true;
    if (textOverflow === "ellipsis" && element.scrollWidth > element.clientWidth) return true;
    const { left, right } = element.getBoundingClientRect();
    const isOutside = bounds.left < left - 1 || bounds.right > right + 1;
    const isCard = boxShadow !== "none";
    return (
      ((overflowX === "hidden" || isCard) && isOutside) || isClipped(element.parentElement, bounds)
    );
  }

  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (!node.parentElement?.checkVisibility({ visibilityProperty: true })) continue;
    if (node.parentElement.closest("[aria-hidden=true], [inert]")) continue;
    for (const word of node.textContent.matchAll(/[\p{L}\p{M}\p{N}\u200c\u200d]+/gu)) {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      const rectangles = [...range.getClientRects()];
      if (rectangles.some(({ top }) => top > rectangles[0].top + rectangles[0].height / 2)) {
        problems.push(`Line break inside "${word[0]}" in "${node.textContent}"`);
      } else if (isClipped(node.parentElement, range.getBoundingClientRect())) {
        problems.push(`Clipped text "${node.textContent}"`);
      }
    }
  }
  return problems;
}

/** Runs in the page. Reports controls without a label or a 48 px target, and clipped placeholders. */
function findControlProblems() {
  const MIN_TARGET_SIZE = 47.5;
  // Seven calendar columns are 43 px wide at 320 px.
  const MIN_TARGET_WIDTH = Math.min(MIN_TARGET_SIZE, (innerWidth - 20) / 7);
  const roles = ["button", "tab", "radio", "checkbox", "switch"];
  const selector = ["input", "textarea", ...roles.map((role) => `[role=${role}]`)].join();
  const canvas = document.createElement("canvas").getContext("2d");

  return [...document.querySelectorAll(selector)].flatMap((control) => {
    if (
      !control.checkVisibility({ visibilityProperty: true }) ||
      control.closest("[aria-hidden=true], [inert]")
    )
      return [];
    const label = control.getAttribute("aria-label") ?? control.textContent;
    const { width, height, left, right } = control.getBoundingClientRect();
    if (!/[\p{L}\p{N}]/u.test(label)) return [`Unlabelled control ${control.outerHTML}`];
    if (width < MIN_TARGET_WIDTH || height < MIN_TARGET_SIZE) {
      return [`Control "${label}" is ${width} × ${height} px`];
    }
    if (left < -1 || right > innerWidth + 1) return [`Control "${label}" leaves the window`];
    if (!(control instanceof HTMLInputElement) || control.value) return [];
    canvas.font = getComputedStyle(control).font;
    const isClipped = canvas.measureText(control.placeholder).width > width;
    return isClipped ? [`Clipped placeholder "${control.placeholder}"`] : [];
  });
}

/** Returns a description of each layout or accessibility fault on the current screen. */
export async function findLayoutProblems(page: Page) {
  const textProblems = await page.evaluate(findTextProblems);
  return [...new Set([...textProblems, ...(await page.evaluate(findControlProblems))])];
}
