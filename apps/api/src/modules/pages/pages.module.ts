import { Module } from '@nestjs/common';
import { StandingsModule } from '../standings/standings.module';
import { PageSettingsController } from './page-settings.controller';

@Module({ imports: [StandingsModule], controllers: [PageSettingsController] })
export class PagesModule {}
