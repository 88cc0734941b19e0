/** Numbers the children of one parent by name: `/parent[0]/name[0]`, `/parent[0]/name[1]`, and so on. */
export class PathScope {
  private readonly countsByName = new Map<string, number>();

  constructor(readonly path: string) {}

  allocatePath(name: string): string {
    const index = this.countsByName.get(name) ?? 0;
    this.countsByName.set(name, index + 1);
    return `${this.path}/${name}[${index}]`;
  }
}
