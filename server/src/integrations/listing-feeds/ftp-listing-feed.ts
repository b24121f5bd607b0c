import { Readable } from 'node:stream';
import { Client, FTPError } from 'basic-ftp';
import {
  FeedLoginRejectedError,
  MissingFeedAccountError,
  type ListingFeed,
  type ListingSite,
} from './listing-feed.ts';

const DEFAULT_FTP_PORT = 21;
const LOGIN_REJECTED_REPLY = 530;

interface FtpOptions {
  /** `ftp://host[:port]`, or `ftps://host[:port]` for explicit TLS. */
  url: string;
  timeoutMs?: number;
}

export function createFtpListingFeed(
  site: ListingSite,
  { url, timeoutMs = 20_000 }: FtpOptions,
): ListingFeed {
  const { hostname, port, protocol } = new URL(url);

  return {
    ...site,
    requiresAccount: true,
    async upload(listings, account) {
      if (!account) throw new MissingFeedAccountError();
      // Formatting precedes the connection, because a partial upload would remove animals from the site.
      const files = site.formatFiles(listings, account);
      const client = new Client(timeoutMs);
      try {
        await client.access({
          host: hostname,
          port: Number(port || DEFAULT_FTP_PORT),
          secure: protocol === 'ftps:',
          user: account.username,
          password: account.password,
        });
        for (const file of files)
          await client.uploadFrom(Readable.from(Buffer.from(file.content)), file.path);
      } catch (error) {
        if (error instanceof FTPError && error.code === LOGIN_REJECTED_REPLY)
          throw new FeedLoginRejectedError();
        throw error;
      } finally {
        client.close();
      }
    },
  };
}
