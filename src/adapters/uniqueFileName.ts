/** Calls `writeIfAbsent` with "name.ext", "name (2).ext", "name (3).ext", … until it returns true. */
export async function writeUnderUniqueName(
  fileName: string,
  writeIfAbsent: (candidateName: string) => Promise<boolean>,
): Promise<void> {
  let candidateName = fileName;
  for (let copyNumber = 2; !(await writeIfAbsent(candidateName)); copyNumber++) {
    candidateName = fileName.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
  }
}
