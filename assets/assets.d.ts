/** Metro's asset module, for `Asset.fromModule`. */
declare module '*.tsv' {
  const assetModule: number;
  export default assetModule;
}
