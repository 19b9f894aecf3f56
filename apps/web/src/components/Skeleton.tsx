import styles from './Skeleton.module.css';

export function Skeleton({ label }: { label: string }) {
  return (
    <div role="status" className={styles.skeleton}>
      <span className="visually-hidden">{label}</span>
      <div />
      <div />
      <div />
    </div>
  );
}
