/** What VoiceOver would get wrong, though a browser's rules allow it. Runs in the page. */
export function speechFaults(view: Element) {
  // On iOS each of these is one element: its label is spoken, and nothing inside it.
  const WHOLE = '[aria-label]:not([role=radiogroup], [role$=dialog])';
  const CONTROLS = 'button, input, textarea, [role][tabindex]';

  return [...view.querySelectorAll(`${WHOLE}, [dir]`)]
    .filter(part => !part.closest('[aria-hidden=true]') && !part.parentElement!.closest(WHOLE))
    .flatMap(part => {
      const spoken = part.ariaLabel ?? part.textContent!;
      return [
        part.querySelector(CONTROLS) && `“${spoken}” hides a control inside it`,
        // "10m" is read as "10 meters".
        /\b\d+[hm]\b/.test(spoken) && `“${spoken}” has a length of time in short form`,
      ].filter(Boolean);
    });
}
