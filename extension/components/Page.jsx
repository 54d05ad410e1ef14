import logoUrl from '@hopword/core/logo.svg';
import styles from './Page.module.css';

/** One centred column under the logo. */
export function Page({ title, description, children }) {
  return (
    <main className={styles.page}>
      <p className={styles.brand}>
        <img src={logoUrl} alt="" width={36} height={36} />
        Hopword
      </p>
      <header className={styles.introduction}>
        <h1>{title}</h1>
        <p>{description}</p>
      </header>
      {children}
    </main>
  );
}
