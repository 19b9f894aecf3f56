/* Static faces: each is smaller, and faster to decode and shape, than a variable font. */
@import '@fontsource/literata/400.css';
@import '@fontsource/literata/400-italic.css';
@import '@fontsource/literata/700.css';
@import '@fontsource/literata/700-italic.css';
@import '@fontsource/geist/400.css';
@import '@fontsource/geist/400-italic.css';
@import '@fontsource/geist/700.css';
@import '@fontsource/geist/700-italic.css';
@import '@fontsource/opendyslexic/400.css';
@import '@fontsource/opendyslexic/400-italic.css';
@import '@fontsource/opendyslexic/700.css';
@import '@fontsource/opendyslexic/700-italic.css';
@import '@fontsource/atkinson-hyperlegible/400.css';
@import '@fontsource/atkinson-hyperlegible/400-italic.css';
@import '@fontsource/atkinson-hyperlegible/700.css';
@import '@fontsource/atkinson-hyperlegible/700-italic.css';
