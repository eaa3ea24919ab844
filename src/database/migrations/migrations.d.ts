declare const migrationBundle: {
  journal: { entries: { idx: number }[] };
  /** SQL by key: m0000, m0001 and so on. */
  migrations: Record<string, string>;
};

export default migrationBundle;
