@font-face {
  font-family: 'Fredoka-SemiBold';
  src: url('../../assets/fonts/Fredoka-SemiBold.ttf');
  font-display: block;
}

@font-face {
  font-family: 'Nunito-SemiBold';
  src: url('../../assets/fonts/Nunito-SemiBold.ttf');
  font-display: block;
}

@font-face {
  font-family: 'Nunito-ExtraBold';
  src: url('../../assets/fonts/Nunito-ExtraBold.ttf');
  font-display: block;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #17143a;
}

#root {
  display: flex;
}

/* Phones draw neither scroll bar gutters nor an outline around text inputs. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/*
 * A page cannot set env(safe-area-inset-*). react-native-safe-area-context reads
 * those values from the padding of a hidden element, so these rules set that
 * padding to the insets of a small phone, a notched phone and a tablet.
 */
body > [style*='safe-area-inset'] {
  padding: 20px 0 0 !important;
}

@media (min-height: 700px) {
  body > [style*='safe-area-inset'] {
    padding: 47px 0 34px !important;
  }
}

@media (min-width: 600px) {
  body > [style*='safe-area-inset'] {
    padding: 24px 0 20px !important;
  }
}
