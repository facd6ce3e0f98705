// Development settings: the environment, then .env, then these defaults.
import dotenv from 'dotenv';

dotenv.config({ quiet: true });

export const settings = {
  databaseUrl:
    process.env.DATABASE_URL ??
    'mysql+pymysql://root@127.0.0.1:3306/someday_isles',
  redisUrl: process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
  apiPort: Number(process.env.API_PORT ?? 8000),
  previewPort: Number(process.env.PREVIEW_PORT ?? 5173),
  smtpPort: Number(process.env.SMTP_PORT ?? 2525),
  mailDirectory: '.dev/mail',
};
