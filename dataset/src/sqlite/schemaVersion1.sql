CREATE TABLE provinces (id TEXT NOT NULL, name TEXT NOT NULL, aliases TEXT NOT NULL, areaKm2 NUMERIC, population NUMERIC NOT NULL, populationYear NUMERIC NOT NULL, municipalityCount NUMERIC, neighborhoodCount NUMERIC, villageCount NUMERIC, seatLatitude NUMERIC NOT NULL, seatLongitude NUMERIC NOT NULL, coverUrl TEXT, isoCode TEXT NOT NULL, region TEXT NOT NULL, regionEnglish TEXT NOT NULL, nuts2Code TEXT NOT NULL, isMetropolitan INTEGER NOT NULL, isCoastal INTEGER NOT NULL, phoneAreaCodes TEXT NOT NULL, sege2017Rank NUMERIC, sege2017Level NUMERIC, sortKey TEXT NOT NULL, filterText TEXT NOT NULL, aliasWords TEXT NOT NULL, nameKeys TEXT NOT NULL, contextWords TEXT NOT NULL, idHash INTEGER NOT NULL, PRIMARY KEY (id));
CREATE TABLE districts (id TEXT NOT NULL, provinceId TEXT NOT NULL, name TEXT NOT NULL, aliases TEXT NOT NULL, areaKm2 NUMERIC, population NUMERIC NOT NULL, populationYear NUMERIC NOT NULL, municipalityCount NUMERIC, neighborhoodCount NUMERIC, villageCount NUMERIC, seatLatitude NUMERIC NOT NULL, seatLongitude NUMERIC NOT NULL, coverUrl TEXT, isCentral INTEGER NOT NULL, sege2022Rank NUMERIC, sege2022Level NUMERIC, sortKey TEXT NOT NULL, filterText TEXT NOT NULL, aliasWords TEXT NOT NULL, nameKeys TEXT NOT NULL, contextWords TEXT NOT NULL, idHash INTEGER NOT NULL, PRIMARY KEY (id));
CREATE TABLE population (unitType TEXT NOT NULL, unitId TEXT NOT NULL, year NUMERIC NOT NULL, population NUMERIC NOT NULL, malePopulation NUMERIC, femalePopulation NUMERIC, PRIMARY KEY (unitId, year)) WITHOUT ROWID;
CREATE TABLE sources (id TEXT NOT NULL, title TEXT NOT NULL, url TEXT NOT NULL, publisher TEXT NOT NULL, date TEXT, PRIMARY KEY (id));
CREATE TABLE people (id TEXT NOT NULL, fullName TEXT NOT NULL, photoUrl TEXT, sortKey TEXT NOT NULL, filterText TEXT NOT NULL, aliasWords TEXT NOT NULL, nameKeys TEXT NOT NULL, contextWords TEXT NOT NULL, idHash INTEGER NOT NULL, PRIMARY KEY (id));
CREATE TABLE postings (id TEXT NOT NULL, personId TEXT NOT NULL, title TEXT NOT NULL, unitType TEXT NOT NULL, unitId TEXT NOT NULL, startDate TEXT NOT NULL, endDate TEXT, observedDate TEXT, sourceId TEXT NOT NULL, PRIMARY KEY (id));
CREATE TABLE institutions (id TEXT NOT NULL, unitType TEXT NOT NULL, unitId TEXT NOT NULL, type TEXT NOT NULL, subtype TEXT, nameTr TEXT NOT NULL, website TEXT, sourceDate TEXT, nameBasis TEXT NOT NULL, websiteBasis TEXT, coverUrl TEXT, sortKey TEXT NOT NULL, filterText TEXT NOT NULL, aliasWords TEXT NOT NULL, nameKeys TEXT NOT NULL, contextWords TEXT NOT NULL, idHash INTEGER NOT NULL, PRIMARY KEY (id));
CREATE TABLE documents (id TEXT NOT NULL, section TEXT NOT NULL, docType TEXT, category TEXT, number TEXT, title TEXT NOT NULL, date TEXT, adoptionDate TEXT, gazetteNumber TEXT, issuer TEXT, sourceUrl TEXT, pdfUrl TEXT, isCore INTEGER NOT NULL, duplicateOfId TEXT, textSha256 TEXT, textByteCount NUMERIC, textAsOfDate TEXT, textQuality TEXT, pdfSha256 TEXT, pdfByteCount NUMERIC, filterText TEXT NOT NULL, aliasWords TEXT NOT NULL, nameKeys TEXT NOT NULL, contextWords TEXT NOT NULL, idHash INTEGER NOT NULL, PRIMARY KEY (id));
CREATE TABLE news (id TEXT NOT NULL, kind TEXT NOT NULL, category TEXT NOT NULL, title TEXT NOT NULL, summary TEXT NOT NULL, body TEXT NOT NULL, titleEn TEXT, summaryEn TEXT, bodyEn TEXT, publishedAt TEXT NOT NULL, sourceUrls TEXT NOT NULL, unitIds TEXT NOT NULL, documentIds TEXT NOT NULL, isModelWritten INTEGER NOT NULL, coverUrl TEXT, filterText TEXT NOT NULL, aliasWords TEXT NOT NULL, nameKeys TEXT NOT NULL, contextWords TEXT NOT NULL, idHash INTEGER NOT NULL, PRIMARY KEY (id));
CREATE TABLE decrees (id TEXT NOT NULL, number TEXT NOT NULL, date TEXT NOT NULL, sourceId TEXT NOT NULL, documentId TEXT, PRIMARY KEY (id));
CREATE TABLE decreeEntries (id TEXT NOT NULL, decreeId TEXT NOT NULL, rowNumber NUMERIC NOT NULL, personId TEXT NOT NULL, previousPost TEXT NOT NULL, newPost TEXT NOT NULL, endedPostingId TEXT, startedPostingId TEXT, isCancellation INTEGER NOT NULL, PRIMARY KEY (id));
CREATE TABLE datasetState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    version INTEGER NOT NULL,
    contentHash TEXT NOT NULL
  );
CREATE INDEX districtsByProvince ON districts (provinceId);
CREATE INDEX postingsByUnit ON postings (unitId);
CREATE INDEX postingsByPerson ON postings (personId);
CREATE INDEX institutionsByUnit ON institutions (unitId);
CREATE INDEX institutionsByName ON institutions (sortKey);
CREATE INDEX documentsBySection ON documents (section, date DESC);
CREATE INDEX documentsByNumber ON documents (number);
CREATE INDEX decreeEntriesByDecree ON decreeEntries (decreeId, rowNumber);
CREATE INDEX decreeEntriesByPerson ON decreeEntries (personId);
CREATE VIEW units AS
    SELECT id, 'province' AS type, name, id AS provinceId, name AS provinceName, region, regionEnglish,
      0 AS isCentral, areaKm2, population, populationYear, municipalityCount, neighborhoodCount,
      villageCount, seatLatitude, seatLongitude, coverUrl, sege2017Rank AS developmentRank,
      sege2017Level AS developmentLevel, 2017 AS developmentYear, sortKey, sortKey AS provinceSortKey,
      filterText, filterText AS provinceFilterText
    FROM provinces
    UNION ALL
    SELECT district.id, 'district', district.name, province.id, province.name, province.region,
      province.regionEnglish, district.isCentral, district.areaKm2, district.population,
      district.populationYear, district.municipalityCount, district.neighborhoodCount,
      district.villageCount, district.seatLatitude, district.seatLongitude, district.coverUrl,
      district.sege2022Rank, district.sege2022Level, 2022, district.sortKey, province.sortKey,
      district.filterText, province.filterText
    FROM districts AS district JOIN provinces AS province ON province.id = district.provinceId;
CREATE TABLE searchEntries (
    entryKey INTEGER PRIMARY KEY,
    groupIndex INTEGER NOT NULL,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    details TEXT NOT NULL,
    UNIQUE (groupIndex, id)
  );
CREATE VIRTUAL TABLE searchText USING fts5(
    name, context, content = '', contentless_delete = 1, prefix = '1 2', tokenize = "ascii tokenchars '_'"
  );
CREATE VIRTUAL TABLE searchTextTerms USING fts5vocab(searchText, row);
CREATE TABLE searchWords (word TEXT PRIMARY KEY) WITHOUT ROWID;
CREATE TABLE searchSegments (segmentKey TEXT, word TEXT, PRIMARY KEY (segmentKey, word)) WITHOUT ROWID;
CREATE TRIGGER insertSearchSegments AFTER INSERT ON searchWords BEGIN
    INSERT INTO searchSegments VALUES ('0:' || length(new.word) || substr(new.word, 1, 2), new.word), ('3:' || length(new.word) || substr(new.word, 4, 2), new.word), ('6:' || length(new.word) || substr(new.word, 7, 2), new.word);
  END;
CREATE TRIGGER deleteSearchSegments AFTER DELETE ON searchWords BEGIN
    DELETE FROM searchSegments WHERE segmentKey IN ('0:' || length(old.word) || substr(old.word, 1, 2), '3:' || length(old.word) || substr(old.word, 4, 2), '6:' || length(old.word) || substr(old.word, 7, 2)) AND word = old.word;
  END;
