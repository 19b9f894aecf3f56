// As script imports, the fonts' packages are included in a build's licence file.
import '@fontsource/geist/400.css';
import '@fontsource/geist/500.css';
import '@fontsource/geist/600.css';
import '@fontsource/geist-mono/400.css';
import '@fontsource/literata/400.css';
import '@fontsource/space-grotesk/600.css';
import './base.css';
