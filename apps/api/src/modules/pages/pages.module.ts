import { Module } from '@nestjs/common';
import { StandingsModule } from '../standings/standings.module';
import { PageSettingsController } from './page-settings.controller';
import { PagesService } from './pages.service';
import { PublicPageController } from './public-page.controller';

@Module({
  imports: [StandingsModule],
  controllers: [PageSettingsController, PublicPageController],
  providers: [PagesService],
})
export class PagesModule {}
