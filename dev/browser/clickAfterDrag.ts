// On a phone, a swipe that starts on a button does not press it. A browser clicks it if it has
// moved along with the mouse.

const SLOP = 12;

export function ignoreClickAfterDrag(): void {
  let pressed = { x: 0, y: 0 };
  addEventListener('pointerdown', ({ x, y }) => (pressed = { x, y }), { capture: true });
  addEventListener(
    'click',
    (click) => {
      const isFromPointer = click.detail > 0;
      if (isFromPointer && Math.hypot(click.x - pressed.x, click.y - pressed.y) > SLOP)
        click.stopPropagation();
    },
    { capture: true },
  );
}
