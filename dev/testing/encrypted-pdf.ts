import { buildRawPdf, formatCatalog, type RawObjects } from './raw-pdf';

const FILE_ID = '<31415926535897932384626433832795>';

/** Written by `qpdf --static-id --encrypt "" owner`. `language` is the string `en-US` in object 1. */
const ENCRYPTION_FIXTURES = {
  rc4With40Bits: {
    dictionary:
      '<< /Filter /Standard /Length 40 /O <c92422687facee686e373f10b5c7d04738053152f7e2ee30e11c69ec442576ab> /P -4 /R 2 /U <b3d9fa366906ef42f354c6deb74c59075eaf334eb7c04356ba0d7f3dd8b51d0a> /V 1 >>',
    language: '<ca7d2cb47a>',
  },
  rc4With128Bits: {
    dictionary:
      '<< /Filter /Standard /Length 128 /O <566fa873ee33c797cd3b904fdadf814afa34df9a38f6ed41b984e2c6da2aa6f5> /P -4 /R 3 /U <e21cc3d13b0faa9934db7d20f11e333e0122456a91bae5134273a6db134c87c4> /V 2 >>',
    language: '<12925331b9>',
  },
  aes128FillOnly: {
    dictionary:
      '<< /CF << /StdCF << /AuthEvent /DocOpen /CFM /AESV2 /Length 16 >> >> /Filter /Standard /Length 128 /O <566fa873ee33c797cd3b904fdadf814afa34df9a38f6ed41b984e2c6da2aa6f5> /P -12 /R 4 /StmF /StdCF /StrF /StdCF /U <10a9c21634538a5b973d655ec2ef5f1f0122456a91bae5134273a6db134c87c4> /V 4 >>',
    language: '<567532ed360c50849800fc3bef3cdc18f5ca5e7efb04749d5b045e37d2c6c2bc>',
  },
  aes256: {
    dictionary:
      '<< /CF << /StdCF << /AuthEvent /DocOpen /CFM /AESV3 /Length 32 >> >> /Filter /Standard /Length 256 /O <88c6eb9f813cb535524a3fc528dd73a69f69c7ac6fb2d352a6a8b20ffccff4b28e7c457bf3b4b04e01396284f44ec01c> /OE <4f41d3f6c728ac10a324aecb7b52a997004b2810a36918239991a37d13ea1438> /P -4 /Perms <2e911c23fe802b3d67ddb15b0a9c9ada> /R 6 /StmF /StdCF /StrF /StdCF /U <6bdffc7f64e01d8076ae1e900d53b25083f303c1f62d06be4e01e17d4e0fd94fa1a4837f38f43cd0a27135a2bf3afbc6> /UE <63f918746581f4743232c4b36854efc9c1ab69d98edf4f87bfe54d9aacde16ee> /V 5 >>',
    language: '<dd091a5ba88facf93a505bfd2a7f15a287fb3401c0641f09bcfbfffb229af9fd>',
  },
  aes128ReadOnly: {
    dictionary:
      '<< /CF << /StdCF << /AuthEvent /DocOpen /CFM /AESV2 /Length 16 >> >> /Filter /Standard /Length 128 /O <566fa873ee33c797cd3b904fdadf814afa34df9a38f6ed41b984e2c6da2aa6f5> /P -1324 /R 4 /StmF /StdCF /StrF /StdCF /U <aa2b0a8ee6fa10d2095873c5f6857d390122456a91bae5134273a6db134c87c4> /V 4 >>',
    language: '<b118c67b5db4817673551a2d748ce250953ed9722bfb1e7d30ba0e7acacb0be3>',
  },
};

/** Returns a one-page PDF with an empty user password. Strings and streams in `objects` are not encrypted. */
export function buildEncryptedPdf(
  fixtureName: keyof typeof ENCRYPTION_FIXTURES,
  objects: RawObjects = {},
): Uint8Array {
  const { dictionary, language } = ENCRYPTION_FIXTURES[fixtureName];
  return buildRawPdf(
    { ...objects, 1: formatCatalog(`/AcroForm 7 0 R /Lang ${language}`), 90: dictionary },
    { trailer: `/Encrypt 90 0 R /ID [${FILE_ID} ${FILE_ID}]` },
  );
}
