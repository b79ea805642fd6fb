import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { generateKeyPair, SignJWT } from 'jose';

const DER_NULL = new Uint8Array([5, 0]);
const APPLE_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const APPLE_RECEIPT_SIGNER_OID = '1.2.840.113635.100.6.11.1';

async function createCertificate(subject, extensions, issuer) {
  const { publicKey, privateKey } = await generateKeyPair('ES256');
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.subject ?? subject,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: { name: 'ECDSA', hash: 'SHA-256' },
    extensions,
  });
  return { subject, privateKey, base64: certificate.toString('base64') };
}

/** Creates a test chain with the structure of Apple's, and a function that signs with it. */
export async function createCertificateChain() {
  const authorityExtension = new BasicConstraintsExtension(true);
  const root = await createCertificate('CN=Test Root', [authorityExtension]);
  const intermediate = await createCertificate(
    'CN=Test Intermediate',
    [authorityExtension, new Extension(APPLE_INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'CN=Test Signer',
    [new Extension(APPLE_RECEIPT_SIGNER_OID, false, DER_NULL)],
    intermediate,
  );
  return {
    rootCertificate: root.base64,
    signPayload: (payload) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c: [leaf.base64, intermediate.base64, root.base64] })
        .sign(leaf.privateKey),
  };
}
