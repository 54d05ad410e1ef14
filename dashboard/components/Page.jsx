import logoUrl from '@hopword/core/logo.svg';
import { useDocumentTitle } from '../hooks/useDocumentTitle.js';
import { ButtonRow } from './Button.jsx';
import { OfflineBanner } from './OfflineBanner.jsx';
import styles from './Page.module.css';

/** "Title / Section", with `children` at the right and the offline banner below. */
export function PageHeader({ title, section, children }) {
  useDocumentTitle(section ? `${section} · ${title}` : title);
  return (
    <>
      <header className={styles.header}>
        <h1 className={styles.title}>
          <span className="truncated">{title}</span>{' '}
          {section && <span className={styles.section}>/ {section}</span>}
        </h1>
        {children && <ButtonRow>{children}</ButtonRow>}
      </header>
      <OfflineBanner>
        You're offline. Saved links still open; connect to make changes.
      </OfflineBanner>
    </>
  );
}

/** A scrolling page inside the shell. */
export function Page({ title, section, actions, children }) {
  return (
    <div className={styles.page}>
      <PageHeader title={title} section={section}>
        {actions}
      </PageHeader>
      {children}
    </div>
  );
}

/** A page outside the shell: one centred column under the logo. */
export function StandalonePage({ title, description, children }) {
  useDocumentTitle(title);
  return (
    <main className={styles.standalone}>
      <p className={styles.brand}>
        <img src={logoUrl} alt="" width={44} height={44} />
        Hopword
      </p>
      <header className={styles.introduction}>
        <h1>{title}</h1>
        {description && <p>{description}</p>}
      </header>
      {children}
    </main>
  );
}
