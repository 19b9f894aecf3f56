import iconUrl from '@tuckleaf/theme/assets/icon-32.png';

const DESKTOP_QUERY = '(min-width: 900px) and (min-height: 500px)';

document.querySelector('link[rel=icon]')?.setAttribute('href', iconUrl);

const container = document.getElementById('root');
if (!container) throw new Error('index.html has no #root element');

// The shell loads this page again in a frame for each device, with `?device=` naming its storage.
const deviceName = new URLSearchParams(location.search).get('device');
if (deviceName === null && matchMedia(DESKTOP_QUERY).matches) {
  void import('./shell/render-shell').then(({ renderShell }) => renderShell(container));
} else {
  void import('./phone/render-phone').then(({ renderPhone }) =>
    renderPhone(container, deviceName ?? 'first'),
  );
}
