const idsByName = new Map<string, string>();

/** A UUID that is the same for each use of `name`, so sample records can refer to each other. */
export function getSampleId(name: string): string {
  const id =
    idsByName.get(name) ?? `5a000000-0000-4000-8000-${String(idsByName.size).padStart(12, '0')}`;
  idsByName.set(name, id);
  return id;
}
