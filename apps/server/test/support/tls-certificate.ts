import {generate} from 'selfsigned';

const DNS_NAME_TYPE = 2;
const IP_ADDRESS_TYPE = 7;

/** A self-signed certificate for localhost and `ipAddress`. */
export async function createTlsCertificate(ipAddress = '127.0.0.1') {
  const pems = await generate([{name: 'commonName', value: 'localhost'}], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      {name: 'basicConstraints', cA: true},
      {
        name: 'subjectAltName',
        altNames: [
          {type: DNS_NAME_TYPE, value: 'localhost'},
          {type: IP_ADDRESS_TYPE, ip: ipAddress},
        ],
      },
    ],
  });
  return {cert: pems.cert, key: pems.private};
}
