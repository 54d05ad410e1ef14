/** A decorative icon. `path` comes from @mdi/js. */
export function Icon({ path, size = 18, className }) {
  return (
    <svg
      aria-hidden
      viewBox="0 0 24 24"
      width={size}
      height={size}
      fill="currentColor"
      className={className}
    >
      <path d={path} />
    </svg>
  );
}
