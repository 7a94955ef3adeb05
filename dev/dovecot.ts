import { once } from 'node:events';
import { chmod, mkdir, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';

import { retry } from 'es-toolkit';
import { execa } from 'execa';
import getPort from 'get-port';

export interface Dovecot {
  readonly tlsPort: number;
  readonly startTlsPort: number;
  /** Self-signed, for 127.0.0.1. */
  readonly certificate: string;
  readonly certificatePath: string;
  readonly privateKey: string;
  readonly getMaildir: (username: string) => string;
  /** Runs `doveadm` on this instance. */
  readonly runAdminCommand: (...commandArguments: string[]) => Promise<unknown>;
  readonly stop: () => Promise<void>;
}

async function probePort(port: number): Promise<void> {
  const socket = connect(port, '127.0.0.1');
  await once(socket, 'connect');
  socket.destroy();
}

/** Starts a private Dovecot 2.3 on loopback, for tests and benchmarks. Every user name has a mailbox that `password` opens. */
export async function startDovecot(password: string, extraConfiguration = ''): Promise<Dovecot> {
  await execa`dovecot --version`;

  const directory = await mkdtemp(join(tmpdir(), 'atrium-dovecot-'));
  const [tlsPort, startTlsPort] = [
    await getPort({ host: '127.0.0.1' }),
    await getPort({ host: '127.0.0.1' }),
  ];
  const configurationPath = join(directory, 'dovecot.conf');
  const certificatePath = join(directory, 'certificate.pem');
  const keyPath = join(directory, 'key.pem');
  // Dovecot refuses to serve mail as root.
  const user = userInfo().uid === 0 ? 'nobody' : userInfo().username;
  const { stdout: group } = await execa`id -gn ${user}`;

  await mkdir(join(directory, 'mail'));
  await chmod(directory, 0o755);
  await execa`chown ${user} ${join(directory, 'mail')}`;
  await execa`openssl req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=127.0.0.1
    -addext subjectAltName=IP:127.0.0.1 -keyout ${keyPath} -out ${certificatePath}`;
  await writeFile(
    configurationPath,
    `
    base_dir = ${directory}/run
    state_dir = ${directory}/state
    log_path = ${directory}/log
    listen = 127.0.0.1
    protocols = imap
    ssl_cert = <${certificatePath}
    ssl_key = <${keyPath}
    default_internal_user = ${user}
    default_internal_group = ${group}
    default_login_user = ${user}
    auth_failure_delay = 0
    mail_fsync = never
    mail_location = maildir:~/Maildir:LAYOUT=fs
    passdb {
      driver = static
      args = password=${password}
    }
    userdb {
      driver = static
      args = uid=${user} gid=${group} home=${directory}/mail/%u
    }
    service anvil {
      chroot =
      unix_listener anvil-auth-penalty {
        mode = 0
      }
    }
    service imap-login {
      chroot =
      inet_listener imap {
        port = ${startTlsPort}
      }
      inet_listener imaps {
        port = ${tlsPort}
      }
    }
    ${extraConfiguration}
    `,
  );

  const subprocess = execa({
    reject: false,
    stdout: 'ignore',
    stderr: 'inherit',
  })`dovecot -F -c ${configurationPath}`;
  await retry(() => probePort(startTlsPort), { retries: 300, delay: 100 });

  return {
    tlsPort,
    startTlsPort,
    certificatePath,
    certificate: await readFile(certificatePath, 'utf8'),
    privateKey: await readFile(keyPath, 'utf8'),
    getMaildir: (username) => join(directory, 'mail', username, 'Maildir'),
    runAdminCommand: (...commandArguments) => execa`doveadm -c ${configurationPath} ${commandArguments}`,
    async stop() {
      subprocess.kill();
      await subprocess;
      await rm(directory, { recursive: true, maxRetries: 10 });
    },
  };
}
