import iconUrl from '@tuckleaf/theme/assets/icon-128.png';

import styles from './Wordmark.module.css';

export function Wordmark() {
  return (
    <span className={styles.wordmark}>
      <img src={iconUrl} alt="" width={28} height={28} />
      Tuckleaf
    </span>
  );
}
