interface PageNoticeProps {
  title: string;
  message: string;
}

/** Fills the window while the app cannot run. */
export function PageNotice({ title, message }: PageNoticeProps) {
  return (
    <div className="page-notice" role="alert">
      <img src="/preview/logo.svg" alt="" />
      <h1>{title}</h1>
      <p>{message}</p>
    </div>
  );
}
