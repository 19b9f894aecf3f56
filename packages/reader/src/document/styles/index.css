@import './fonts.css';
@import './layout.css';
@import './text.css';
@import './blocks.css';
@import './decorations.css';
@import './transitions.css';
