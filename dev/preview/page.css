@font-face {
  font-family: 'DMSans-Regular';
  font-weight: 100 900;
  src: url('@expo-google-fonts/dm-sans/400Regular/DMSans_400Regular.ttf');
}

@font-face {
  font-family: 'DMSans-Medium';
  font-weight: 100 900;
  src: url('@expo-google-fonts/dm-sans/500Medium/DMSans_500Medium.ttf');
}

@font-face {
  font-family: 'DMSans-Bold';
  font-weight: 100 900;
  src: url('@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf');
}

@font-face {
  font-family: 'Inter-Regular';
  font-weight: 100 900;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}

@font-face {
  font-family: 'Inter-Bold';
  font-weight: 100 900;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
  /* Unhinted letter widths, as on iOS. */
  text-rendering: geometricPrecision;
}

/* An iframe has no safe area, so inside the drawn phone whatever measures one gets an iPhone's. */
.framed [style*='safe-area-inset-top'] {
  padding: 54px 0 34px !important;
}

/* A field of several lines grows with its text, as on iOS. */
textarea {
  field-sizing: content;
}

/* As in Yoga, a long word never widens its box. */
[dir='auto'] {
  overflow-wrap: anywhere !important;
}

/* Dynamic Type: access/textSize.ts sets these values. The phone's own pickers grow too. */
[data-scaled] {
  font-size: calc(var(--size) * var(--scale)) !important;
  line-height: var(--leading) !important;
}

input:is([type='date'], [type='time']) {
  max-width: 100%;
  font-size: calc(16px * var(--text-size)) !important;
}

/* Keyboard focus stays out of whatever a sheet or dialog hides from VoiceOver. */
[aria-hidden='true'] :is([tabindex], button, input, textarea) {
  interactivity: inert;
}

.notice {
  margin: auto;
  padding: 32px;
  font: 17px/1.5 'DMSans-Medium';
  text-align: center;
}
