# Providers by the names that students know. `other_names` can be searched. `campuses` lists
# teaching locations outside the provider's own region, by their Discover Uni LOCNAME.
# Contains HESA data (CC BY 4.0), and regions from ONS (OGL v3) and GeoNames (CC BY 4.0) data.
- {ukprn: "10008071", name: AA School of Architecture, town: London, region: london}
- {ukprn: "10007849", name: Abertay University, town: Dundee, region: scotland}
- {ukprn: "10007856", name: Aberystwyth University, town: Aberystwyth, region: wales, other_names: [Prifysgol Aberystwyth]}
- {ukprn: "10000055", name: Abingdon and Witney College, town: Abingdon, region: south_east}
- {ukprn: "10036456", name: Academy of Live Technology, town: Pontefract, region: yorkshire}
- {ukprn: "10031419", name: Academy of Music and Sound, town: Paignton, region: south_west}
- ukprn: "10067853"
  name: ACM
  town: Guildford
  region: south_east
  other_names: [Academy of Contemporary Music]
  campuses:
    - {location_name: ACM London, town: London, region: london}
- {ukprn: "10092025", name: ACMET London College, town: London, region: london}
- {ukprn: "10004927", name: Activate Learning, town: Oxford, region: south_east}
- ukprn: "10038034"
  name: Addict Dance Academy
  town: Leicester
  region: east_midlands
  campuses:
    - {location_name: Sysco Business Skills Academy Jelli Studios, town: Liverpool, region: north_west}
- {ukprn: "10000216", name: All Nations Christian College, town: Ware, region: east_of_england}
- {ukprn: "10032036", name: Amity Global Education, town: London, region: london}
- ukprn: "10000291"
  name: Anglia Ruskin University
  town: Chelmsford
  region: east_of_england
  other_names: [ARU]
  campuses:
    - {location_name: ARU London Campus, town: London, region: london}
    - {location_name: London School of Osteopathy, town: London, region: london}
- {ukprn: "10030497", name: Anglo Skills College, town: Nottingham, region: east_midlands}
- ukprn: "10041898"
  name: Apex College
  town: London
  region: london
  campuses:
    - {location_name: "Third Floor, 60 Charles Street, Leicester, LE1 1FB", town: Leicester, region: east_midlands}
- ukprn: "10005451"
  name: Arden University
  town: Coventry
  region: west_midlands
  campuses:
    - {location_name: Holborn, town: London, region: london}
    - {location_name: Leeds, town: Leeds, region: yorkshire}
    - {location_name: London Ealing, town: London, region: london}
    - {location_name: Manchester, town: Manchester, region: north_west}
    - {location_name: Nottingham, town: Nottingham, region: east_midlands}
    - {location_name: Stratford, town: London, region: london}
- {ukprn: "10000385", name: Arts University Bournemouth, town: Bournemouth, region: south_west, other_names: [AUB]}
- {ukprn: "10005127", name: Arts University Plymouth, town: Plymouth, region: south_west}
- {ukprn: "10000381", name: ArtsEd, town: London, region: london, other_names: [Arts Educational Schools]}
- {ukprn: "10082366", name: Ashton Sixth Form College, town: Ashton-under-Lyne, region: north_west}
- ukprn: "10000415"
  name: Askham Bryan College
  town: York
  region: yorkshire
  campuses:
    - {location_name: Gateshead, town: Gateshead, region: north_east}
- {ukprn: "10020416", name: Assemblies of God, town: Salford, region: north_west}
- {ukprn: "10007759", name: Aston University, town: Birmingham, region: west_midlands}
- {ukprn: "10083403", name: ASU London, town: London, region: london}
- {ukprn: "10046386", name: Ballet Theatre UK, town: Hinckley, region: east_midlands}
- {ukprn: "10007857", name: Bangor University, town: Bangor, region: wales}
- {ukprn: "10000528", name: Barking and Dagenham College, town: London, region: london}
- {ukprn: "10000533", name: Barnet and Southgate College, town: London, region: london}
- {ukprn: "10000536", name: Barnsley College, town: Barnsley, region: yorkshire}
- {ukprn: "10000560", name: Basingstoke College of Technology, town: Basingstoke, region: south_east}
- {ukprn: "10001465", name: Bath College, town: Bath, region: south_west}
- ukprn: "10000571"
  name: Bath Spa University
  town: Bath
  region: south_west
  campuses:
    - {location_name: BSU London, town: London, region: london}
    - {location_name: Elizabeth School of London - Birmingham Campus - Apsley/York House, town: Birmingham, region: west_midlands}
    - {location_name: Elizabeth School of London - Leeds Campus - Coronet House, town: Leeds, region: yorkshire}
    - {location_name: Elizabeth School of London - London - Canary Wharf Campus, town: London, region: london}
    - {location_name: Elizabeth School of London - London - Holborn Campus - Sceptre House, town: London, region: london}
    - {location_name: Elizabeth School of London - Manchester - Wellington House, town: Manchester, region: north_west}
    - {location_name: Fairfield School of Business - Birmingham, town: Birmingham, region: west_midlands}
    - {location_name: Fairfield School of Business - Croydon, town: London, region: london}
    - {location_name: Fairfield School of Business - Luton, town: Luton, region: east_of_england}
    - {location_name: "GBS - Cam Road/Global Education House, Stratford, East London", town: London, region: london}
    - {location_name: "GBS - Fazeley Studios, Fazeley Street, Birmingham", town: Birmingham, region: west_midlands}
    - {location_name: "GBS - George House/Wellington Place, Leeds", town: Leeds, region: yorkshire}
    - {location_name: "GBS - Greenford Road, Greenford, West London", town: London, region: london}
    - {location_name: "GBS - Universal Square, Devonshire Street North, Manchester", town: Manchester, region: north_west}
    - {location_name: New City College Ardleigh Green campus, town: London, region: london}
    - {location_name: The Brighton Academy of Performing Arts, town: Brighton, region: south_east}
    - {location_name: William College - Stratford Campus, town: London, region: london}
- ukprn: "10037544"
  name: BIMM University
  town: Brighton
  region: south_east
  campuses:
    - {location_name: Birmingham, town: Birmingham, region: west_midlands}
    - {location_name: Bristol, town: Bristol, region: south_west}
    - {location_name: Essex, town: Thurrock, region: east_of_england}
    - {location_name: London, town: London, region: london}
    - {location_name: Manchester, town: Manchester, region: north_west}
    - {location_name: Met Film School Leeds, town: Leeds, region: yorkshire}
    - {location_name: Met Film School London, town: London, region: london}
- {ukprn: "10002011", name: Bird College, town: London, region: london}
- {ukprn: "10007760", name: "Birkbeck, University of London", town: London, region: london, other_names: [Birkbeck]}
- {ukprn: "10007810", name: Birmingham Christian College, town: Birmingham, region: west_midlands}
- {ukprn: "10007140", name: Birmingham City University, town: Birmingham, region: west_midlands, other_names: [BCU]}
- {ukprn: "10039958", name: Birmingham Community Healthcare NHS Foundation Trust, town: Birmingham, region: west_midlands}
- {ukprn: "10006442", name: Birmingham Metropolitan College, town: Birmingham, region: west_midlands}
- {ukprn: "10007832", name: Birmingham Newman University, town: Birmingham, region: west_midlands}
- {ukprn: "10000720", name: Bishop Auckland College, town: Bishop Auckland, region: north_east}
- ukprn: "10000721"
  name: Bishop Burton College
  town: Beverley
  region: yorkshire
  campuses:
    - {location_name: Riseholme, town: Lincoln, region: east_midlands}
- {ukprn: "10092876", name: Black Mountains College, town: Talgarth, region: wales}
- {ukprn: "10000747", name: Blackburn College, town: Blackburn, region: north_west}
- {ukprn: "10000754", name: Blackpool and the Fylde College, town: Blackpool, region: north_west}
- {ukprn: "10004061", name: Bloomsbury Institute, town: London, region: london}
- {ukprn: "10032351", name: Bodmin College, town: Bodmin, region: south_west}
- {ukprn: "10000794", name: Bolton College, town: Bolton, region: north_west}
- {ukprn: "10000812", name: Boston College, town: Boston, region: east_midlands}
- {ukprn: "10000820", name: Bournemouth and Poole College, town: Poole, region: south_west}
- ukprn: "10000824"
  name: Bournemouth University
  town: Poole
  region: south_west
  campuses:
    - {location_name: "Lakeside North Harbour, Portsmouth", town: Portsmouth, region: south_east}
- ukprn: "10031982"
  name: BPP University
  town: London
  region: london
  campuses:
    - {location_name: BPP Doncaster, town: Doncaster, region: yorkshire}
- {ukprn: "10000840", name: Bradford College, town: Bradford, region: yorkshire}
- {ukprn: "10008119", name: Bridgend College, town: Bridgend, region: wales}
- {ukprn: "10082302", name: Brighton Academy of Performing Arts, town: Hove, region: south_east}
- {ukprn: "99999999", name: Brighton and Sussex Medical School, town: Brighton, region: south_east, other_names: [BSMS]}
- {ukprn: "10000894", name: Bristol Baptist College, town: Bristol, region: south_west}
- ukprn: "10038772"
  name: British Academy of Jewellery
  town: London
  region: london
  campuses:
    - {location_name: Birmingham Campus, town: Birmingham, region: west_midlands}
    - {location_name: Leicester Campus, town: Leicester, region: east_midlands}
    - {location_name: Sheffield Campus, town: Sheffield, region: yorkshire}
- {ukprn: "10048409", name: British Racing School, town: Newmarket, region: east_of_england}
- {ukprn: "10000944", name: Brockenhurst College, town: Brockenhurst, region: south_east}
- {ukprn: "10000950", name: Brooklands Technical College, town: Weybridge, region: south_east}
- {ukprn: "10000961", name: Brunel University of London, town: London, region: london, other_names: [Brunel]}
- ukprn: "10000975"
  name: Buckinghamshire New University
  town: High Wycombe
  region: south_east
  campuses:
    - {location_name: Uxbridge Campus, town: London, region: london}
- {ukprn: "10001000", name: Burnley College, town: Burnley, region: north_west}
- {ukprn: "10001004", name: Burton and South Derbyshire College, town: Burton-on-Trent, region: west_midlands}
- {ukprn: "10001005", name: Bury College, town: Bury, region: north_west}
- {ukprn: "10001093", name: Calderdale College, town: Halifax, region: yorkshire}
- {ukprn: "10010308", name: Cambridge School of Visual and Performing Arts, town: Cambridge, region: east_of_england}
- {ukprn: "10032072", name: Cambridge Theological Federation, town: Cambridge, region: east_of_england}
- ukprn: "10001143"
  name: Canterbury Christ Church University
  town: Canterbury
  region: south_east
  other_names: [CCCU]
  campuses:
    - {location_name: "Global Banking School - Birmingham Norfolk House, Queensway", town: Birmingham, region: west_midlands}
    - {location_name: Global Banking School EL, town: London, region: london}
    - {location_name: Global Banking School Leeds, town: Leeds, region: yorkshire}
    - {location_name: Global Banking School MANCH, town: Manchester, region: north_west}
    - {location_name: Global Banking School STR, town: London, region: london}
    - {location_name: Global Banking School WL, town: London, region: london}
    - {location_name: London School of Commerce - Birmingham, town: Birmingham, region: west_midlands}
    - {location_name: London School of Commerce - London, town: London, region: london}
- {ukprn: "10001148", name: Capel Manor College, town: London, region: london}
- {ukprn: "10007455", name: Capital City College, town: London, region: london}
- {ukprn: "10034450", name: Cardiff and Vale College, town: Cardiff, region: wales}
- {ukprn: "10007854", name: Cardiff Metropolitan University, town: Cardiff, region: wales, other_names: [Cardiff Met]}
- {ukprn: "10007814", name: Cardiff University, town: Cardiff, region: wales, other_names: [Prifysgol Caerdydd]}
- {ukprn: "10001165", name: Cardinal Newman College, town: Preston, region: north_west}
- {ukprn: "10086359", name: Caspian School of Academics, town: London, region: london}
- ukprn: "10037364"
  name: CECOS College London
  town: London
  region: london
  campuses:
    - {location_name: CECOS College - Birmingham, town: Birmingham, region: west_midlands}
- {ukprn: "10024024", name: Central Film School London, town: London, region: london}
- {ukprn: "10001264", name: Central School of Ballet, town: London, region: london}
- {ukprn: "10021550", name: Centre for Alternative Technology, town: Machynlleth, region: wales}
- {ukprn: "10003336", name: Chartered Institute of Payroll Professionals, town: Solihull, region: west_midlands, other_names: [CIPP]}
- {ukprn: "10001378", name: Chesterfield College, town: Chesterfield, region: east_midlands}
- {ukprn: "10007817", name: Chichester College Group, town: Chichester, region: south_east}
- {ukprn: "10001386", name: Chickenshed, town: London, region: london}
- {ukprn: "10026921", name: Christ the Redeemer College, town: London, region: london}
- {ukprn: "10039082", name: City and Guilds of London Art School, town: London, region: london}
- {ukprn: "10004772", name: City College Norwich, town: Norwich, region: east_of_england}
- {ukprn: "10005128", name: City College Plymouth, town: Plymouth, region: south_west}
- {ukprn: "10001467", name: City of Bristol College, town: Bristol, region: south_west}
- {ukprn: "10003955", name: City of Liverpool College, town: Liverpool, region: north_west}
- {ukprn: "10065146", name: City of Stoke-on-Trent Sixth Form College, town: Stoke-on-Trent, region: west_midlands}
- {ukprn: "10007578", name: City of Wolverhampton College, town: Wolverhampton, region: west_midlands}
- {ukprn: "10001478", name: "City St George's, University of London", town: London, region: london, other_names: [City University, St George's]}
- {ukprn: "10007912", name: Cliff College, town: Calver, region: east_midlands}
- {ukprn: "10007469", name: Coastland College, town: Weymouth, region: south_west}
- {ukprn: "10001535", name: Colchester Institute, town: Colchester, region: east_of_england}
- {ukprn: "10041295", name: Coleg Cambria, town: Wrexham, region: wales}
- {ukprn: "10008912", name: Coleg Gwent, town: Usk, region: wales}
- {ukprn: "10008634", name: Coleg Sir Gâr, town: Llanelli, region: wales}
- {ukprn: "10008914", name: Coleg y Cymoedd, town: Nantgarw, region: wales}
- {ukprn: "10091065", name: Collective Acting Studio, town: London, region: london}
- {ukprn: "10084822", name: College of Esports, town: London, region: london}
- {ukprn: "10001546", name: College of Integrated Chinese Medicine, town: Reading, region: south_east}
- {ukprn: "10020038", name: Commonwealth College of Excellence, town: London, region: london}
- {ukprn: "10001696", name: Cornwall College, town: St Austell, region: south_west}
- {ukprn: "10034324", name: Court Theatre Training Company, town: London, region: london}
- {ukprn: "10007761", name: Courtauld Institute of Art, town: London, region: london}
- {ukprn: "10003010", name: Coventry College, town: Coventry, region: west_midlands}
- ukprn: "10001726"
  name: Coventry University
  town: Coventry
  region: west_midlands
  campuses:
    - {location_name: CU London (Dagenham), town: London, region: london}
    - {location_name: CU London (Greenwich), town: London, region: london}
    - {location_name: CU Scarborough, town: Scarborough, region: yorkshire}
    - {location_name: London Campus, town: London, region: london}
    - {location_name: The Hudson Building, town: London, region: london}
- {ukprn: "10001743", name: Craven College, town: Skipton, region: yorkshire}
- {ukprn: "10001778", name: Croydon College, town: London, region: london}
- {ukprn: "10084951", name: Dancebox Studios and Theatre Works, town: Milton Keynes, region: south_east}
- {ukprn: "10001850", name: Darlington College, town: Darlington, region: north_east}
- {ukprn: "10015688", name: David Game College, town: London, region: london}
- ukprn: "10088321"
  name: dBs Institute
  town: Bristol
  region: south_west
  campuses:
    - {location_name: dBs Manchester, town: Manchester, region: north_west}
- ukprn: "10001883"
  name: De Montfort University
  town: Leicester
  region: east_midlands
  other_names: [DMU]
  campuses:
    - {location_name: LSST - Birmingham Aston Campus, town: Birmingham, region: west_midlands}
    - {location_name: LSST - Elephant and Castle, town: London, region: london}
    - {location_name: LSST - Luton Campus, town: Luton, region: east_of_england}
    - {location_name: LSST - Wembley, town: London, region: london}
- {ukprn: "10001919", name: Derby College, town: Derby, region: east_midlands}
- {ukprn: "10004695", name: DN Colleges Group, town: Doncaster, region: yorkshire, other_names: [Doncaster College]}
- {ukprn: "10002029", name: Drama Studio London, town: London, region: london}
- {ukprn: "10007143", name: Durham University, town: Durham, region: north_east}
- {ukprn: "10067355", name: Dyson Institute of Engineering and Technology, town: Malmesbury, region: south_west}
- {ukprn: "10004116", name: East Coast College, town: Lowestoft, region: east_of_england}
- {ukprn: "10002111", name: East Durham College, town: Peterlee, region: north_east}
- {ukprn: "10004552", name: East Lancashire Learning Group, town: Nelson, region: north_west, other_names: [Nelson and Colne College]}
- {ukprn: "10002130", name: East Surrey College, town: Redhill, region: south_east}
- {ukprn: "10002923", name: East Sussex College, town: Eastbourne, region: south_east}
- {ukprn: "10007823", name: Edge Hill University, town: Ormskirk, region: north_west}
- {ukprn: "10007772", name: Edinburgh Napier University, town: Edinburgh, region: scotland}
- {ukprn: "10006341", name: Education Training Collective, town: Stockton-on-Tees, region: north_east}
- ukprn: "10047572"
  name: Elizabeth School of London
  town: London
  region: london
  campuses:
    - {location_name: Elizabeth School of London - Birmingham Campus, town: Birmingham, region: west_midlands}
- {ukprn: "10032295", name: Emmanuel Theological College, town: Warrington, region: north_west}
- {ukprn: "10022047", name: Empire College London, town: London, region: london}
- {ukprn: "10042570", name: Escape Studios, town: London, region: london}
- {ukprn: "10002313", name: ESCP Business School, town: London, region: london}
- {ukprn: "10037850", name: Everton Free School and Football College, town: Liverpool, region: north_west}
- {ukprn: "10002370", name: Exeter and North Devon Colleges Group, town: Exeter, region: south_west, other_names: [Exeter College]}
- ukprn: "10008640"
  name: Falmouth University
  town: Penryn
  region: south_west
  campuses:
    - {location_name: Fashion Retail Academy, town: London, region: london}
    - {location_name: WaterBear Brighton, town: Brighton, region: south_east}
    - {location_name: WaterBear Sheffield, town: Sheffield, region: yorkshire}
- {ukprn: "10002412", name: Farnborough College of Technology, town: Farnborough, region: south_east}
- {ukprn: "10009213", name: Fashion Retail Academy, town: London, region: london}
- {ukprn: "10086107", name: Fourth Monkey Education, town: London, region: london}
- {ukprn: "10002599", name: Furness College, town: Barrow-in-Furness, region: north_west}
- {ukprn: "10022087", name: Futureworks, town: Salford, region: north_west}
- {ukprn: "10007762", name: Glasgow Caledonian University, town: Glasgow, region: scotland, other_names: [GCU]}
- {ukprn: "10002681", name: Glasgow School of Art, town: Glasgow, region: scotland, other_names: [GSA]}
- ukprn: "10042500"
  name: Global Banking School
  town: London
  region: london
  other_names: [GBS]
  campuses:
    - {location_name: "Birmingham, Norfolk House", town: Birmingham, region: west_midlands}
    - {location_name: GBS Birmingham, town: Birmingham, region: west_midlands}
    - {location_name: GBS Leeds, town: Leeds, region: yorkshire}
    - {location_name: GBS Manchester, town: Manchester, region: north_west}
    - {location_name: Global Banking School - Birmingham, town: Birmingham, region: west_midlands}
    - {location_name: Global Banking School - Leeds, town: Leeds, region: yorkshire}
    - {location_name: Global Banking School - Manchester, town: Manchester, region: north_west}
    - {location_name: "Leeds, Great George Street", town: Leeds, region: yorkshire}
    - {location_name: "Manchester, Universal Square", town: Manchester, region: north_west}
- {ukprn: "10002696", name: Gloucestershire College, town: Gloucester, region: south_west}
- {ukprn: "10002718", name: "Goldsmiths, University of London", town: London, region: london, other_names: [Goldsmiths]}
- {ukprn: "10030408", name: Gower College Swansea, town: Swansea, region: wales}
- {ukprn: "10002743", name: Grantham College, town: Grantham, region: east_midlands}
- {ukprn: "10007820", name: Grŵp Llandrillo Menai, town: Colwyn Bay, region: wales, other_names: [Coleg Llandrillo]}
- {ukprn: "10007825", name: Guildhall School of Music and Drama, town: London, region: london}
- {ukprn: "10002852", name: Halesowen College, town: Halesowen, region: west_midlands}
- {ukprn: "10040812", name: Harper Adams University, town: Newport, region: west_midlands}
- {ukprn: "90000451", name: Harper and Keele Veterinary School, town: Newport, region: west_midlands}
- {ukprn: "10002917", name: Hartlepool College of Further Education, town: Hartlepool, region: north_east}
- {ukprn: "10080811", name: Hartpury University, town: Gloucester, region: south_west}
- {ukprn: "10005979", name: Havant and South Downs College, town: Waterlooville, region: south_east}
- ukprn: "10000163"
  name: Health Sciences University
  town: Bournemouth
  region: south_west
  other_names: [AECC]
  campuses:
    - {location_name: London Main Building, town: London, region: london}
- {ukprn: "10007977", name: Heart of Worcestershire College, town: Redditch, region: west_midlands}
- {ukprn: "10007289", name: Heart of Yorkshire Education Group, town: Wakefield, region: yorkshire}
- {ukprn: "10003022", name: Hereford College of Arts, town: Hereford, region: west_midlands}
- {ukprn: "10003023", name: "Herefordshire, Ludlow and North Shropshire College", town: Hereford, region: west_midlands}
- {ukprn: "10007764", name: Heriot-Watt University, town: Edinburgh, region: scotland}
- {ukprn: "10003035", name: Hertford Regional College, town: Ware, region: east_of_england}
- {ukprn: "10020118", name: Higher Rhythm, town: Doncaster, region: yorkshire}
- {ukprn: "10003128", name: Holy Cross College, town: Bury, region: north_west}
- {ukprn: "10003146", name: Hopwood Hall College, town: Manchester, region: north_west}
- {ukprn: "10003193", name: Hugh Baird College, town: Bootle, region: north_west}
- {ukprn: "10003200", name: Hull College, town: Hull, region: yorkshire}
- {ukprn: "99999998", name: Hull York Medical School, town: York, region: yorkshire, other_names: [HYMS]}
- {ukprn: "10003212", name: Hult International Business School, town: London, region: london}
- {ukprn: "10003239", name: ICON College of Technology and Management, town: London, region: london}
- ukprn: "10003270"
  name: Imperial College London
  town: London
  region: london
  other_names: [Imperial]
  campuses:
    - {location_name: Cumbria, town: Cumbria, region: north_west}
- {ukprn: "10003284", name: Inchbald School of Design, town: London, region: london}
- {ukprn: "10013220", name: Institute of Art - London, town: London, region: london}
- ukprn: "10035638"
  name: Institute of Contemporary Music Performance
  town: London
  region: london
  other_names: [ICMP]
  campuses:
    - {location_name: Leeds Campus, town: Leeds, region: yorkshire}
    - {location_name: Liverpool Campus, town: Liverpool, region: north_west}
    - {location_name: SAE Glasgow, town: Glasgow, region: scotland}
    - {location_name: SAE Royal Leamington Spa, town: Leamington Spa, region: west_midlands}
- {ukprn: "10042679", name: International Business College Manchester, town: Manchester, region: north_west}
- {ukprn: "10027603", name: International College of Musical Theatre, town: London, region: london}
- {ukprn: "10045793", name: Iron Mill College, town: Exeter, region: south_west}
- {ukprn: "10009527", name: Istituto Marangoni, town: London, region: london}
- {ukprn: "10067601", name: JCA London Fashion Academy, town: London, region: london}
- {ukprn: "10007767", name: Keele University, town: Keele, region: west_midlands}
- {ukprn: "10003558", name: Kendal College, town: Kendal, region: north_west}
- {ukprn: "10003645", name: King's College London, town: London, region: london, other_names: [KCL, King's College, King's]}
- ukprn: "10003678"
  name: Kingston University
  town: London
  region: london
  campuses:
    - {location_name: Boomsatsuma Education Limited, town: Bristol, region: south_west}
- {ukprn: "10003746", name: Laine Theatre Arts, town: Epsom, region: south_east}
- {ukprn: "10003758", name: LAMDA, town: London, region: london, other_names: [London Academy of Music and Dramatic Art]}
- {ukprn: "10007768", name: Lancaster University, town: Lancaster, region: north_west}
- ukprn: "10089266"
  name: LCA Education
  town: London
  region: london
  campuses:
    - {location_name: UOB Manchester, town: Manchester, region: north_west}
- {ukprn: "10003798", name: Le Cordon Bleu, town: London, region: london}
- {ukprn: "10003854", name: Leeds Arts University, town: Leeds, region: yorkshire}
- {ukprn: "10003861", name: Leeds Beckett University, town: Leeds, region: yorkshire}
- {ukprn: "10034449", name: Leeds Conservatoire, town: Leeds, region: yorkshire}
- ukprn: "10003863"
  name: Leeds Trinity University
  town: Leeds
  region: yorkshire
  campuses:
    - {location_name: Scholars Scholar System - Manchester, town: Manchester, region: north_west}
    - {location_name: Scholars School System - Birmingham, town: Birmingham, region: west_midlands}
    - {location_name: Scholars School System - Leicester, town: Leicester, region: east_midlands}
    - {location_name: Scholars School System - London, town: London, region: london}
    - {location_name: Waltham International College - Birmingham, town: Birmingham, region: west_midlands}
    - {location_name: Waltham International College - London, town: London, region: london}
- {ukprn: "10003867", name: Leicester College, town: Leicester, region: east_midlands}
- {ukprn: "10007811", name: Lincoln Bishop University, town: Lincoln, region: east_midlands, other_names: [Bishop Grosseteste University]}
- {ukprn: "10003928", name: Lincoln College, town: Lincoln, region: east_midlands}
- {ukprn: "10003956", name: Liverpool Hope University, town: Liverpool, region: north_west}
- {ukprn: "10003945", name: Liverpool Institute for Performing Arts, town: Liverpool, region: north_west, other_names: [LIPA]}
- {ukprn: "10003957", name: Liverpool John Moores University, town: Liverpool, region: north_west, other_names: [LJMU]}
- ukprn: "10031239"
  name: LMA
  town: Liverpool
  region: north_west
  other_names: [Liverpool Media Academy]
  campuses:
    - {location_name: London, town: London, region: london}
- {ukprn: "10013109", name: London Bridge Business Academy, town: London, region: london}
- {ukprn: "10065543", name: London Brookes College, town: London, region: london}
- {ukprn: "10030391", name: London Churchill College, town: London, region: london}
- {ukprn: "10019368", name: London College of Business Studies, town: London, region: london}
- ukprn: "10052868"
  name: London College of Contemporary Arts
  town: Crawley
  region: south_east
  campuses:
    - {location_name: London College of Contemporary Arts, town: London, region: london}
- {ukprn: "10066551", name: London College of Contemporary Music, town: London, region: london, other_names: [LCCM]}
- {ukprn: "10004028", name: London Contemporary Dance School, town: London, region: london, other_names: [The Place]}
- {ukprn: "10004035", name: London Film Academy, town: London, region: london}
- {ukprn: "10067623", name: London Interdisciplinary School, town: London, region: london}
- {ukprn: "10004048", name: London Metropolitan University, town: London, region: london, other_names: [London Met]}
- {ukprn: "10032594", name: London School of Academics, town: London, region: london}
- {ukprn: "10023434", name: London School of Commerce and IT, town: London, region: london}
- {ukprn: "10029147", name: London School of Jewish Studies, town: London, region: london}
- {ukprn: "10022285", name: London School of Management Education, town: London, region: london}
- ukprn: "10008362"
  name: London School of Science and Technology
  town: London
  region: london
  other_names: [LSST]
  campuses:
    - {location_name: LSST - Birmingham Aston Campus, town: Birmingham, region: west_midlands}
    - {location_name: LSST - Luton Campus, town: Luton, region: east_of_england}
- {ukprn: "10004075", name: London School of Theology, town: London, region: london}
- {ukprn: "10004078", name: London South Bank University, town: London, region: london, other_names: [LSBU]}
- {ukprn: "10000948", name: London South East Colleges, town: London, region: london}
- {ukprn: "10004079", name: London Studio Centre, town: London, region: london}
- {ukprn: "10004112", name: Loughborough College, town: Loughborough, region: east_midlands}
- {ukprn: "10004113", name: Loughborough University, town: Loughborough, region: east_midlands}
- {ukprn: "10004063", name: LSE, town: London, region: london, other_names: [London School of Economics, London School of Economics and Political Science]}
- {ukprn: "10024962", name: Luminate Education Group, town: Leeds, region: yorkshire, other_names: [Leeds City College]}
- {ukprn: "10009612", name: Luther King House Educational Trust, town: Manchester, region: north_west}
- {ukprn: "10093118", name: Manchester Conservatoire of Creative and Performing Arts, town: Bolton, region: north_west}
- {ukprn: "10004180", name: Manchester Metropolitan University, town: Manchester, region: north_west, other_names: [MMU, Manchester Met]}
- ukprn: "10023452"
  name: Markfield Institute of Higher Education
  town: Markfield
  region: east_midlands
  campuses:
    - {location_name: Markfield Institute of Higher Education - Birmingham Campus, town: Birmingham, region: west_midlands}
    - {location_name: Markfield Institute of Higher Education - London Campus, town: London, region: london}
- {ukprn: "10023453", name: Matrix College of Counselling and Psychotherapy, town: Norwich, region: east_of_england}
- ukprn: "10066502"
  name: McTimoney College of Chiropractic
  town: Abingdon
  region: south_east
  campuses:
    - {location_name: Ireland, town: Derry, region: northern_ireland}
    - {location_name: Manchester, town: Manchester, region: north_west}
- {ukprn: "99999997", name: Medway School of Pharmacy, town: Chatham, region: south_east}
- {ukprn: "10004320", name: Metanoia Institute, town: London, region: london}
- {ukprn: "10045476", name: MetFilm School, town: London, region: london}
- {ukprn: "10004344", name: Middlesbrough College, town: Middlesbrough, region: north_east}
- ukprn: "10004351"
  name: Middlesex University
  town: London
  region: london
  campuses:
    - {location_name: College of Animal Welfare, town: Potters Bar, region: east_of_england}
    - {location_name: College of Animal Welfare - Huntingdon, town: Huntingdon, region: east_of_england}
    - {location_name: College of Animal Welfare - Leeds, town: Leeds, region: yorkshire}
    - {location_name: Watford FC Vicarage Road, town: Watford, region: east_of_england}
- {ukprn: "10004340", name: MidKent College, town: Gillingham, region: south_east}
- {ukprn: "10010822", name: Midlands Academy of Dance and Drama, town: Nottingham, region: east_midlands, other_names: [MADD]}
- {ukprn: "10004365", name: Millennium Performing Arts, town: London, region: london}
- {ukprn: "10082316", name: Momentum Performing Arts Academy, town: Bushey, region: east_of_england}
- {ukprn: "10023777", name: Mont Rose College of Management and Sciences, town: London, region: london}
- ukprn: "10023454"
  name: Moorlands College
  town: Christchurch
  region: south_east
  campuses:
    - {location_name: South West campus, town: Devon, region: south_west}
- {ukprn: "10004432", name: Morley College, town: London, region: london}
- {ukprn: "10004442", name: Moulton College, town: Northampton, region: east_midlands}
- {ukprn: "10004450", name: Mountview, town: London, region: london}
- {ukprn: "10004478", name: Myerscough College, town: Preston, region: north_west}
- {ukprn: "10001444", name: National Centre for Circus Arts, town: London, region: london}
- {ukprn: "10038501", name: National Design Academy, town: Nottingham, region: east_midlands}
- {ukprn: "10004538", name: Nazarene Theological College, town: Manchester, region: north_west}
- ukprn: "10030129"
  name: Nelson College London
  town: London
  region: london
  campuses:
    - {location_name: Broadstairs Campus, town: Broadstairs, region: south_east}
- {ukprn: "10004686", name: Nescot, town: Epsom, region: south_east, other_names: [North East Surrey College of Technology]}
- {ukprn: "10006963", name: New City College, town: London, region: london}
- {ukprn: "10004576", name: New College Durham, town: Durham, region: north_east}
- {ukprn: "10004579", name: New College Swindon, town: Swindon, region: south_west}
- {ukprn: "10023456", name: Newbold College, town: Bracknell, region: south_east}
- {ukprn: "10004596", name: Newbury College, town: Newbury, region: south_east}
- ukprn: "10004599"
  name: Newcastle College
  town: Newcastle upon Tyne
  region: north_east
  campuses:
    - {location_name: Kidderminster College, town: Kidderminster, region: west_midlands}
- {ukprn: "10007799", name: Newcastle University, town: Newcastle upon Tyne, region: north_east}
- {ukprn: "10004607", name: Newham College of Further Education, town: London, region: london}
- {ukprn: "10067406", name: NMITE, town: Hereford, region: west_midlands, other_names: [New Model Institute for Technology and Engineering]}
- {ukprn: "10008397", name: Norland College, town: Bath, region: south_west}
- {ukprn: "10004721", name: North Kent College, town: Dartford, region: south_east}
- ukprn: "10004718"
  name: North Warwickshire and South Leicestershire College
  town: Nuneaton
  region: west_midlands
  campuses:
    - {location_name: Hinckley Campus, town: Hinckley, region: east_midlands}
    - {location_name: South Wigston Campus, town: Wigston, region: east_midlands}
- {ukprn: "10048199", name: Northeastern University London, town: London, region: london}
- {ukprn: "10004740", name: Northern College of Acupuncture, town: York, region: yorkshire}
- {ukprn: "10008816", name: Northern School of Contemporary Dance, town: Leeds, region: yorkshire}
- {ukprn: "10001282", name: Northumbria University, town: Newcastle upon Tyne, region: north_east}
- {ukprn: "10004775", name: Norwich University of the Arts, town: Norwich, region: east_of_england}
- {ukprn: "10004577", name: Nottingham College, town: Nottingham, region: east_midlands}
- ukprn: "10004797"
  name: Nottingham Trent University
  town: Nottingham
  region: east_midlands
  other_names: [NTU]
  campuses:
    - {location_name: London Campus, town: London, region: london}
- {ukprn: "10009614", name: NPTC Group of Colleges, town: Neath, region: wales, other_names: [Neath Port Talbot College]}
- {ukprn: "10004835", name: Oaklands College, town: St Albans, region: east_of_england}
- {ukprn: "10006770", name: Oldham College, town: Oldham, region: north_west}
- {ukprn: "10004879", name: Open College of the Arts, town: Barnsley, region: yorkshire}
- ukprn: "10004930"
  name: Oxford Brookes University
  town: Oxford
  region: south_east
  campuses:
    - {location_name: Swindon Campus, town: Swindon, region: south_west}
- {ukprn: "10007834", name: Pembrokeshire College, town: Haverfordwest, region: wales}
- {ukprn: "10066270", name: Performance Preparation Academy, town: Guildford, region: south_east}
- {ukprn: "10005072", name: Peter Symonds College, town: Winchester, region: south_east}
- {ukprn: "10004676", name: Petroc, town: Barnstaple, region: south_west}
- {ukprn: "10005124", name: Plumpton College, town: Lewes, region: south_east}
- {ukprn: "10037449", name: Plymouth Marjon University, town: Plymouth, region: south_west}
- {ukprn: "10019178", name: Point Blank Music School, town: London, region: london}
- {ukprn: "10005200", name: Preston College, town: Preston, region: north_west}
- {ukprn: "10087170", name: QA Higher Education (London Met), town: London, region: london}
- {ukprn: "10037353", name: QA Higher Education (Ulster), town: London, region: london}
- {ukprn: "10005337", name: Queen Margaret University, town: Edinburgh, region: scotland, other_names: [QMU]}
- {ukprn: "10007775", name: Queen Mary University of London, town: London, region: london, other_names: [QMUL, Queen Mary]}
- {ukprn: "10032282", name: Queen's Foundation for Ecumenical Theological Education, town: Birmingham, region: west_midlands}
- {ukprn: "10005343", name: Queen's University Belfast, town: Belfast, region: northern_ireland, other_names: [QUB, Queen's]}
- {ukprn: "10062833", name: Raindance, town: London, region: london}
- {ukprn: "10005378", name: Rambert School of Ballet and Contemporary Dance, town: London, region: london}
- {ukprn: "10005389", name: Ravensbourne University London, town: London, region: london}
- {ukprn: "10005404", name: Reaseheath College, town: Nantwich, region: north_west}
- {ukprn: "10086591", name: Regent's University London, town: London, region: london}
- {ukprn: "10021100", name: Regents Theological College, town: Malvern, region: west_midlands}
- ukprn: "10023871"
  name: Results Consortium
  town: London
  region: london
  campuses:
    - {location_name: Northampton, town: Northampton, region: east_midlands}
    - {location_name: NorthamptonCH, town: Northampton, region: east_midlands}
    - {location_name: Results Consortium - Northampton, town: Northampton, region: east_midlands}
- {ukprn: "10005470", name: Richmond American University London, town: London, region: london}
- {ukprn: "10002863", name: Riverside College, town: Widnes, region: north_west}
- ukprn: "10005534"
  name: RNN Group
  town: Rotherham
  region: yorkshire
  other_names: [Rotherham College]
  campuses:
    - {location_name: Worksop Campus, town: Worksop, region: east_midlands}
- {ukprn: "10005500", name: Robert Gordon University, town: Aberdeen, region: scotland, other_names: [RGU]}
- {ukprn: "10005523", name: Rose Bruford College of Theatre and Performance, town: London, region: london}
- {ukprn: "10005544", name: Royal Academy of Dance, town: London, region: london}
- {ukprn: "10009292", name: Royal Academy of Dramatic Art, town: London, region: london, other_names: [RADA]}
- {ukprn: "10007835", name: Royal Academy of Music, town: London, region: london}
- {ukprn: "10005545", name: Royal Agricultural University, town: Cirencester, region: south_west, other_names: [RAU]}
- {ukprn: "10007816", name: Royal Central School of Speech and Drama, town: London, region: london}
- {ukprn: "10007778", name: Royal College of Music, town: London, region: london, other_names: [RCM]}
- {ukprn: "10005561", name: Royal Conservatoire of Scotland, town: Glasgow, region: scotland, other_names: [RCS]}
- {ukprn: "10005455", name: Royal Engineers Vocational Education and Training Trust, town: Chatham, region: south_east}
- ukprn: "10005553"
  name: "Royal Holloway, University of London"
  town: Egham
  region: south_east
  other_names: [Royal Holloway, RHUL]
  campuses:
    - {location_name: London Campus, town: London, region: london}
- {ukprn: "10007837", name: Royal Northern College of Music, town: Manchester, region: north_west, other_names: [RNCM]}
- {ukprn: "10020436", name: Royal School of Needlework, town: East Molesey, region: south_east}
- ukprn: "10007779"
  name: Royal Veterinary College
  town: London
  region: london
  other_names: [RVC]
  campuses:
    - {location_name: Abersytwyth University, town: Aberystwyth, region: wales}
    - {location_name: Hawkshead Campus, town: Hatfield, region: east_of_england}
- {ukprn: "10007838", name: Royal Welsh College of Music and Drama, town: Cardiff, region: wales, other_names: [RWCMD]}
- {ukprn: "10008455", name: RTC Education, town: London, region: london, other_names: [Regent College London]}
- ukprn: "10007839"
  name: SAE Institute
  town: Liverpool
  region: north_west
  campuses:
    - {location_name: Leeds Campus, town: Leeds, region: yorkshire}
    - {location_name: SAE Glasgow, town: Glasgow, region: scotland}
    - {location_name: SAE London, town: London, region: london}
    - {location_name: SAE Royal Leamington Spa, town: Leamington Spa, region: west_midlands}
- {ukprn: "10005032", name: Salford City College, town: Salford, region: north_west}
- {ukprn: "10005669", name: Sandwell College, town: West Bromwich, region: west_midlands}
- ukprn: "10043146"
  name: Scholars School System
  town: Birmingham
  region: west_midlands
  campuses:
    - {location_name: Scholars Scholar System - Manchester, town: Manchester, region: north_west}
    - {location_name: Scholars School System - Bradford, town: Bradford, region: yorkshire}
    - {location_name: Scholars School System - Leicester, town: Leicester, region: east_midlands}
    - {location_name: Scholars School System - London, town: London, region: london}
- ukprn: "10085459"
  name: School of Coding
  town: Wolverhampton
  region: west_midlands
  campuses:
    - {location_name: UK Business College, town: Leicester, region: east_midlands}
    - {location_name: UK Management College Ltd (UKMC) Abarna Campus, town: Manchester, region: north_west}
    - {location_name: UK Management College Ltd (UKMC) Salford Campus, town: Salford, region: north_west}
- ukprn: "10057622"
  name: School of Information Risk Management
  town: London
  region: london
  campuses:
    - {location_name: SIRM-Leicester-LE1, town: Leicester, region: east_midlands}
- {ukprn: "10043208", name: SCL Education and Training, town: Sandhurst, region: south_east}
- {ukprn: "10005700", name: Scotland's Rural College, town: Edinburgh, region: scotland, other_names: [SRUC]}
- {ukprn: "10005788", name: Sheffield College, town: Sheffield, region: yorkshire}
- {ukprn: "10005790", name: Sheffield Hallam University, town: Sheffield, region: yorkshire}
- {ukprn: "10023458", name: Sherwood Institute, town: Nottingham, region: east_midlands}
- {ukprn: "10041563", name: Shockout Arts, town: Manchester, region: north_west}
- {ukprn: "10005822", name: Shrewsbury College, town: Shrewsbury, region: west_midlands}
- {ukprn: "10085530", name: Skyborne Airline Academy, town: Gloucester, region: south_west}
- {ukprn: "10005916", name: Slough Borough Council, town: Slough, region: south_east}
- {ukprn: "10007780", name: SOAS University of London, town: London, region: london, other_names: [SOAS, School of Oriental and African Studies]}
- {ukprn: "10005946", name: Solihull College and University Centre, town: Solihull, region: west_midlands}
- {ukprn: "10005959", name: Somerset Council, town: Taunton, region: south_west}
- {ukprn: "10005967", name: South and City College Birmingham, town: Birmingham, region: west_midlands}
- {ukprn: "10005977", name: South Devon College, town: Paignton, region: south_west}
- {ukprn: "10005981", name: South Essex College, town: Southend-on-Sea, region: east_of_england}
- {ukprn: "10036143", name: South Gloucestershire and Stroud College, town: Stroud, region: south_west}
- {ukprn: "10007928", name: South Hampshire College Group, town: Fareham, region: south_east}
- {ukprn: "10023526", name: South Staffordshire College, town: Penkridge, region: west_midlands}
- {ukprn: "10003674", name: South Thames Colleges Group, town: London, region: london}
- {ukprn: "10006022", name: Southampton Solent University, town: Southampton, region: south_east, other_names: [Solent University]}
- {ukprn: "10088214", name: SP Jain London School of Management, town: London, region: london}
- {ukprn: "10006050", name: Sparsholt College, town: Winchester, region: south_east}
- {ukprn: "10010457", name: Spirit Studios, town: Manchester, region: north_west}
- {ukprn: "10006174", name: St Helens College, town: St Helens, region: north_west}
- ukprn: "10004747"
  name: St Hild College
  town: Mirfield
  region: yorkshire
  campuses:
    - {location_name: Lincoln, town: Lincoln, region: east_midlands}
- {ukprn: "10008026", name: St Mary's University College, town: Belfast, region: northern_ireland}
- ukprn: "10007843"
  name: "St Mary's University, Twickenham"
  town: London
  region: london
  campuses:
    - {location_name: "Union Theological College, Belfast", town: Belfast, region: northern_ireland}
- ukprn: "10030776"
  name: St Mellitus College
  town: London
  region: london
  campuses:
    - {location_name: East Midland, town: Nottingham, region: east_midlands}
    - {location_name: South West, town: Plymouth, region: south_west}
- {ukprn: "10090767", name: St Padarn's Institute, town: Cardiff, region: wales}
- {ukprn: "10006349", name: Stoke on Trent College, town: Stoke-on-Trent, region: west_midlands}
- {ukprn: "10008010", name: Stranmillis University College, town: Belfast, region: northern_ireland}
- {ukprn: "10022944", name: Stratford College London, town: London, region: london}
- {ukprn: "10006378", name: Strode College, town: Street, region: south_west}
- {ukprn: "10006398", name: Suffolk New College, town: Ipswich, region: east_of_england}
- {ukprn: "10001475", name: Sunderland College, town: Sunderland, region: north_east}
- {ukprn: "10007855", name: Swansea University, town: Swansea, region: wales, other_names: [Prifysgol Abertawe]}
- {ukprn: "10006494", name: Tameside College, town: Ashton-under-Lyne, region: north_west}
- {ukprn: "10007938", name: TEC Partnership, town: Grimsby, region: yorkshire, other_names: [Grimsby Institute]}
- ukprn: "10007161"
  name: Teesside University
  town: Middlesbrough
  region: north_east
  campuses:
    - {location_name: Teesside University London Campus, town: London, region: london}
- {ukprn: "10006549", name: Telford College, town: Telford, region: west_midlands}
- {ukprn: "10010213", name: The City College, town: London, region: london}
- {ukprn: "10004177", name: The Growth Company, town: Manchester, region: north_west}
- {ukprn: "10029682", name: The Islamic College, town: London, region: london}
- ukprn: "10091823"
  name: The Language Gallery
  town: London
  region: london
  campuses:
    - {location_name: Tlg Birmingham, town: Birmingham, region: west_midlands}
    - {location_name: Tlg Nottingham, town: Nottingham, region: east_midlands}
- {ukprn: "10015506", name: The London College, town: London, region: london}
- {ukprn: "10023139", name: The Manchester College, town: Manchester, region: north_west}
- {ukprn: "10001503", name: The Northern School of Art, town: Hartlepool, region: north_east}
- {ukprn: "10007773", name: The Open University, town: Milton Keynes, region: south_east, other_names: [OU]}
- {ukprn: "10005998", name: Trafford and Stockport College Group, town: Altrincham, region: north_west}
- {ukprn: "10023464", name: Trinity College Bristol, town: Bristol, region: south_west}
- {ukprn: "10008017", name: Trinity Laban Conservatoire of Music and Dance, town: London, region: london, other_names: [Trinity Laban]}
- {ukprn: "10007063", name: Truro and Penwith College, town: Truro, region: south_west}
- {ukprn: "10005999", name: Tyne Coast College, town: South Shields, region: north_east}
- {ukprn: "10067648", name: UA92, town: Manchester, region: north_west, other_names: [University Academy 92]}
- ukprn: "10043164"
  name: UCFB
  town: Manchester
  region: north_west
  other_names: [University Campus of Football Business]
  campuses:
    - {location_name: University Campus of Football Business (Wembley), town: London, region: london}
- {ukprn: "10007784", name: UCL, town: London, region: london, other_names: [University College London]}
- ukprn: "10042737"
  name: UK Business College
  town: Luton
  region: east_of_england
  campuses:
    - {location_name: Leicester, town: Leicester, region: east_midlands}
- {ukprn: "10022021", name: UK College of Business and Computing, town: London, region: london}
- ukprn: "10081627"
  name: UK Management College
  town: Manchester
  region: north_west
  other_names: [UKMC]
  campuses:
    - {location_name: UK Business College, town: Leicester, region: east_midlands}
    - {location_name: UK Management College Ltd (UKMC) Derby Campus, town: Derby, region: east_midlands}
    - {location_name: UK Management College Ltd (UKMC) Newcastle Campus, town: Newcastle upon Tyne, region: north_east}
    - {location_name: Wolverhampton City Campus, town: Wolverhampton, region: west_midlands}
- ukprn: "10007807"
  name: Ulster University
  town: Coleraine
  region: northern_ireland
  campuses:
    - {location_name: Birmingham (QABS), town: Birmingham, region: west_midlands}
    - {location_name: London (QABS), town: London, region: london}
- ukprn: "10068157"
  name: University Centre Peterborough
  town: Peterborough
  region: east_of_england
  campuses:
    - {location_name: Stamford College, town: Stamford, region: east_midlands}
- {ukprn: "10025197", name: University Centre Quayside, town: Newcastle upon Tyne, region: north_east}
- {ukprn: "10000878", name: University Centre Somerset, town: Bridgwater, region: south_west, other_names: [Bridgwater and Taunton College]}
- {ukprn: "10000712", name: University College Birmingham, town: Birmingham, region: west_midlands, other_names: [UCB]}
- {ukprn: "10008173", name: University College of Estate Management, town: Reading, region: south_east, other_names: [UCEM]}
- {ukprn: "10006427", name: University for the Creative Arts, town: Farnham, region: south_east, other_names: [UCA]}
- {ukprn: "10007783", name: University of Aberdeen, town: Aberdeen, region: scotland}
- {ukprn: "10007850", name: University of Bath, town: Bath, region: south_west}
- ukprn: "10007152"
  name: University of Bedfordshire
  town: Luton
  region: east_of_england
  campuses:
    - {location_name: Aylesbury campus, town: Aylesbury, region: south_east}
    - {location_name: Bedford College - Tresham, town: Northamptonshire, region: east_midlands}
    - {location_name: Buckinghamshire College Group (Aylesbury), town: Aylesbury, region: south_east}
- {ukprn: "10006840", name: University of Birmingham, town: Birmingham, region: west_midlands}
- {ukprn: "10007785", name: University of Bradford, town: Bradford, region: yorkshire}
- {ukprn: "10000886", name: University of Brighton, town: Brighton, region: south_east}
- {ukprn: "10007786", name: University of Bristol, town: Bristol, region: south_west}
- {ukprn: "10007787", name: University of Buckingham, town: Buckingham, region: south_east}
- {ukprn: "10007788", name: University of Cambridge, town: Cambridge, region: east_of_england, other_names: [Oxbridge]}
- {ukprn: "10007848", name: University of Chester, town: Chester, region: north_west}
- ukprn: "10007137"
  name: University of Chichester
  town: Chichester
  region: south_east
  campuses:
    - {location_name: Associated Studios - London, town: London, region: london}
- ukprn: "10007842"
  name: University of Cumbria
  town: Carlisle
  region: north_west
  campuses:
    - {location_name: In London, town: London, region: london}
- ukprn: "10007851"
  name: University of Derby
  town: Derby
  region: east_midlands
  campuses:
    - {location_name: Leek Campus, town: Leek, region: west_midlands}
- {ukprn: "10007852", name: University of Dundee, town: Dundee, region: scotland}
- {ukprn: "10007789", name: University of East Anglia, town: Norwich, region: east_of_england, other_names: [UEA]}
- ukprn: "10007144"
  name: University of East London
  town: London
  region: london
  other_names: [UEL]
  campuses:
    - {location_name: University Campus of Football Business (Manchester), town: Manchester, region: north_west}
- {ukprn: "10007790", name: University of Edinburgh, town: Edinburgh, region: scotland}
- {ukprn: "10007791", name: University of Essex, town: Colchester, region: east_of_england}
- {ukprn: "10021682", name: University of Essex Online, town: Leeds, region: yorkshire}
- {ukprn: "10007792", name: University of Exeter, town: Exeter, region: south_west}
- {ukprn: "10007794", name: University of Glasgow, town: Glasgow, region: scotland}
- {ukprn: "10007145", name: University of Gloucestershire, town: Cheltenham, region: south_west}
- ukprn: "10006841"
  name: University of Greater Manchester
  town: Bolton
  region: north_west
  other_names: [University of Bolton]
  campuses:
    - {location_name: Regent College London, town: London, region: london}
    - {location_name: University of Bolton at Bradford College, town: Bradford, region: yorkshire}
    - {location_name: University of Bolton at Petroc College, town: Barnstaple, region: south_west}
- ukprn: "10007146"
  name: University of Greenwich
  town: London
  region: london
  campuses:
    - {location_name: Medway campus, town: Chatham, region: south_east}
- {ukprn: "10007147", name: University of Hertfordshire, town: Hatfield, region: east_of_england}
- {ukprn: "10007148", name: University of Huddersfield, town: Huddersfield, region: yorkshire}
- {ukprn: "10007149", name: University of Hull, town: Hull, region: yorkshire}
- {ukprn: "10007150", name: University of Kent, town: Canterbury, region: south_east}
- ukprn: "10007141"
  name: University of Lancashire
  town: Preston
  region: north_west
  other_names: [UCLan, University of Central Lancashire]
  campuses:
    - {location_name: London Campus, town: London, region: london}
- ukprn: "10039956"
  name: University of Law
  town: Guildford
  region: south_east
  other_names: [ULaw]
  campuses:
    - {location_name: Birmingham, town: Birmingham, region: west_midlands}
    - {location_name: Bristol, town: Bristol, region: south_west}
    - {location_name: Leeds, town: Leeds, region: yorkshire}
    - {location_name: London, town: London, region: london}
    - {location_name: Manchester, town: Manchester, region: north_west}
    - {location_name: Nottingham, town: Nottingham, region: east_midlands}
- {ukprn: "10007795", name: University of Leeds, town: Leeds, region: yorkshire}
- {ukprn: "10007796", name: University of Leicester, town: Leicester, region: east_midlands}
- {ukprn: "10007151", name: University of Lincoln, town: Lincoln, region: east_midlands}
- {ukprn: "10006842", name: University of Liverpool, town: Liverpool, region: north_west}
- {ukprn: "10007797", name: University of London, town: London, region: london}
- {ukprn: "10007812", name: University of London Institute in Paris, town: Paris, other_names: [ULIP]}
- {ukprn: "10007798", name: University of Manchester, town: Manchester, region: north_west}
- ukprn: "10007138"
  name: University of Northampton
  town: Northampton
  region: east_midlands
  campuses:
    - {location_name: Stella Mann, town: Bedford, region: east_of_england}
- {ukprn: "10007154", name: University of Nottingham, town: Nottingham, region: east_midlands}
- {ukprn: "10007774", name: University of Oxford, town: Oxford, region: south_east, other_names: [Oxbridge]}
- {ukprn: "10007801", name: University of Plymouth, town: Plymouth, region: south_west}
- ukprn: "10007155"
  name: University of Portsmouth
  town: Portsmouth
  region: south_east
  campuses:
    - {location_name: UoP London, town: London, region: london}
- {ukprn: "10007802", name: University of Reading, town: Reading, region: south_east}
- {ukprn: "10007776", name: University of Roehampton, town: London, region: london}
- {ukprn: "10007156", name: University of Salford, town: Salford, region: north_west}
- {ukprn: "10007157", name: University of Sheffield, town: Sheffield, region: yorkshire}
- {ukprn: "10007793", name: University of South Wales, town: Pontypridd, region: wales, other_names: [USW, Prifysgol De Cymru]}
- {ukprn: "10007158", name: University of Southampton, town: Southampton, region: south_east}
- {ukprn: "10007803", name: University of St Andrews, town: St Andrews, region: scotland}
- ukprn: "10006299"
  name: University of Staffordshire
  town: Stoke-on-Trent
  region: west_midlands
  other_names: [Staffordshire University, Staffs]
  campuses:
    - {location_name: CECOS College - London, town: London, region: london}
    - {location_name: Capital City Colleges Group t/a WKCIC GROUP (Soho), town: London, region: london}
    - {location_name: University of Staffordshire London - Digital Institute, town: London, region: london}
- {ukprn: "10007804", name: University of Stirling, town: Stirling, region: scotland}
- {ukprn: "10007805", name: University of Strathclyde, town: Glasgow, region: scotland}
- {ukprn: "10014001", name: University of Suffolk, town: Ipswich, region: east_of_england}
- ukprn: "10007159"
  name: University of Sunderland
  town: Sunderland
  region: north_east
  campuses:
    - {location_name: London Campus, town: London, region: london}
- {ukprn: "10007160", name: University of Surrey, town: Guildford, region: south_east}
- {ukprn: "10007806", name: University of Sussex, town: Brighton, region: south_east}
- {ukprn: "10007162", name: University of the Arts London, town: London, region: london, other_names: [UAL, Central Saint Martins, London College of Fashion]}
- {ukprn: "10007114", name: University of the Highlands and Islands, town: Inverness, region: scotland, other_names: [UHI]}
- ukprn: "10007800"
  name: University of the West of Scotland
  town: Paisley
  region: scotland
  other_names: [UWS]
  campuses:
    - {location_name: London, town: London, region: london}
- ukprn: "10007858"
  name: University of Wales Trinity Saint David
  town: Carmarthen
  region: wales
  other_names: [UWTSD]
  campuses:
    - {location_name: Birmingham, town: Birmingham, region: west_midlands}
    - {location_name: London, town: London, region: london}
- {ukprn: "10007163", name: University of Warwick, town: Coventry, region: west_midlands}
- ukprn: "10006566"
  name: University of West London
  town: London
  region: london
  other_names: [UWL]
  campuses:
    - {location_name: Reading, town: Reading, region: south_east}
    - {location_name: Ruskin College, town: Oxford, region: south_east}
- {ukprn: "10007165", name: University of Westminster, town: London, region: london}
- {ukprn: "10003614", name: University of Winchester, town: Winchester, region: south_east}
- ukprn: "10007166"
  name: University of Wolverhampton
  town: Wolverhampton
  region: west_midlands
  campuses:
    - {location_name: The London Early Years Foundation, town: London, region: london}
    - {location_name: UK Business College, town: Leicester, region: east_midlands}
    - {location_name: UK Management College Ltd (UKMC) Abarna Campus, town: Manchester, region: north_west}
    - {location_name: UK Management College Ltd (UKMC) Derby Campus, town: Derby, region: east_midlands}
    - {location_name: UK Management College Ltd (UKMC) Newcastle Campus, town: Newcastle upon Tyne, region: north_east}
    - {location_name: UK Management College Ltd (UKMC) Salford Campus, town: Salford, region: north_west}
- ukprn: "10007139"
  name: University of Worcester
  town: Worcester
  region: west_midlands
  campuses:
    - {location_name: Somerset Centre for Integrated Learning, town: Somerset, region: south_west}
- {ukprn: "10007167", name: University of York, town: York, region: yorkshire}
- {ukprn: "10066143", name: "Université Paris Dauphine, London", town: London, region: london}
- ukprn: "10005736"
  name: USP College
  town: Benfleet
  region: east_of_england
  campuses:
    - {location_name: Docklands Academy, town: London, region: london}
- {ukprn: "10007164", name: UWE Bristol, town: Bristol, region: south_west, other_names: [UWE, University of the West of England]}
- ukprn: "10029843"
  name: Waltham International College
  town: London
  region: london
  campuses:
    - {location_name: Waltham International College - Birmingham, town: Birmingham, region: west_midlands}
- {ukprn: "10007859", name: Warwickshire College, town: Leamington Spa, region: west_midlands, other_names: [WCG]}
- ukprn: "10085293"
  name: WaterBear College of Music
  town: Brighton
  region: south_east
  campuses:
    - {location_name: WaterBear Sheffield, town: Sheffield, region: yorkshire}
- {ukprn: "10007361", name: Waverley Abbey College, town: Farnham, region: south_east}
- ukprn: "10032288"
  name: West Dean College
  town: Chichester
  region: south_east
  campuses:
    - {location_name: Bloomsbury, town: London, region: london}
- {ukprn: "10007417", name: West Herts College, town: Watford, region: east_of_england}
- {ukprn: "10002094", name: West London College, town: London, region: london}
- {ukprn: "10007431", name: West Suffolk College, town: Bury St Edmunds, region: east_of_england}
- {ukprn: "10007459", name: Weston College, town: Weston-super-Mare, region: south_west, other_names: [University Centre Weston]}
- {ukprn: "10060725", name: Whitefield Academy Trust, town: London, region: london}
- {ukprn: "10007500", name: Wigan and Leigh College, town: Wigan, region: north_west}
- {ukprn: "10096528", name: William College, town: London, region: london}
- {ukprn: "10007527", name: Wiltshire College and University Centre, town: Chippenham, region: south_west}
- {ukprn: "10002107", name: Windsor Forest Colleges Group, town: Slough, region: south_east}
- {ukprn: "10007553", name: Wirral Metropolitan College, town: Birkenhead, region: north_west}
- {ukprn: "10007833", name: Wrexham University, town: Wrexham, region: wales, other_names: [Glyndŵr]}
- {ukprn: "10007682", name: Xaverian College, town: Manchester, region: north_west}
- {ukprn: "10007696", name: Yeovil College, town: Yeovil, region: south_west}
- {ukprn: "10007709", name: York College, town: York, region: yorkshire}
- {ukprn: "10007713", name: York St John University, town: York, region: yorkshire}
