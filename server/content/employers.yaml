- id: nhs
  name: NHS
  monogram: 'N'
  art: hospital
  sector: healthcare
  website: https://www.healthcareers.nhs.uk
  description: The National Health Service runs hospitals, GP services and community care. It needs scientists, engineers and managers as well as doctors and nurses.
  opportunities: [apprenticeship, graduate, work_experience, volunteering]
- id: scottish-ambulance-service
  name: Scottish Ambulance Service
  monogram: SA
  art: ambulance
  sector: healthcare
  website: https://www.scottishambulance.com
  description: Answers 999 ambulance calls across Scotland, from city centres to islands, and takes patients to planned appointments.
  opportunities: [entry_role, volunteering]
- id: boots
  name: Boots
  monogram: B
  art: pill
  sector: healthcare
  website: https://www.boots.jobs
  description: A pharmacy, health and beauty retailer based in Nottingham, with opticians in many of its shops.
  opportunities: [apprenticeship, entry_role]
- id: anchor
  name: Anchor
  monogram: A
  art: teapot
  sector: care
  website: https://www.anchor.org.uk
  description: A not-for-profit provider of housing and care homes for older people in England.
  opportunities: [apprenticeship, entry_role]
- id: barnardos
  name: Barnardo’s
  monogram: Ba
  art: teddy_bear
  sector: care
  website: https://www.barnardos.org.uk
  description: A children’s charity whose services include family support, fostering and help for young carers.
  opportunities: [entry_role, volunteering]
- id: sage
  name: Sage
  monogram: S
  art: laptop
  sector: technology
  website: https://www.sage.com
  description: A software company founded in Newcastle that makes accounting and payroll tools for businesses.
  opportunities: [apprenticeship, graduate, internship]
- id: bt-group
  name: BT Group
  monogram: BT
  art: shield
  sector: technology
  website: https://www.bt.com
  description: Runs broadband, mobile and business networks across the UK. EE and Openreach are part of the group.
  opportunities: [apprenticeship, graduate]
- id: sumo-digital
  name: Sumo Digital
  monogram: SD
  art: video_game
  sector: technology
  website: https://www.sumo-digital.com
  description: A video game developer that started in Sheffield and makes games for consoles and computers.
  opportunities: [entry_role]
- id: rolls-royce
  name: Rolls-Royce
  monogram: R
  art: airplane
  sector: engineering
  website: https://careers.rolls-royce.com
  description: Designs, builds and services aircraft engines and other power systems, with large sites in Derby and Bristol.
  opportunities: [apprenticeship, graduate, internship]
- id: jlr
  name: JLR
  monogram: J
  art: wrench
  sector: engineering
  website: https://www.jaguarlandrover.com
  description: Designs and builds Jaguar and Land Rover vehicles, with factories in the West Midlands and on Merseyside.
  opportunities: [apprenticeship, graduate, internship]
- id: balfour-beatty
  name: Balfour Beatty
  monogram: BB
  art: building_construction
  sector: construction
  website: https://www.balfourbeatty.com
  description: An infrastructure group that builds and maintains roads, railways, power lines and public buildings.
  opportunities: [apprenticeship, graduate, internship]
- id: foster-and-partners
  name: Foster + Partners
  monogram: FP
  art: triangular_ruler
  sector: construction
  website: https://www.fosterandpartners.com
  description: An architecture and design studio based in London, where architects work alongside engineers and model makers.
  opportunities: [graduate, internship]
- id: astrazeneca
  name: AstraZeneca
  monogram: AZ
  art: test_tube
  sector: science
  website: https://careers.astrazeneca.com
  description: A medicines company with its headquarters in Cambridge that researches, develops and makes prescription drugs.
  opportunities: [apprenticeship, graduate, internship]
- id: lloyds-banking-group
  name: Lloyds Banking Group
  monogram: LB
  art: bank
  sector: finance
  website: https://www.lloydsbankinggroup.com
  description: A UK banking, insurance and pensions group that includes Lloyds, Halifax and Bank of Scotland.
  opportunities: [apprenticeship, graduate, internship]
- id: pwc
  name: PwC UK
  monogram: P
  art: abacus
  sector: finance
  website: https://www.pwc.co.uk
  description: A professional services firm that audits companies’ accounts and advises on tax, deals and technology.
  opportunities: [apprenticeship, graduate, internship, work_experience]
- id: unilever
  name: Unilever
  monogram: U
  art: megaphone
  sector: business
  website: https://careers.unilever.com
  description: Makes everyday brands for washing, cleaning and personal care that are sold around the world.
  opportunities: [apprenticeship, graduate, internship]
- id: clifford-chance
  name: Clifford Chance
  monogram: CC
  art: balance_scale
  sector: law
  website: https://www.cliffordchance.com
  description: An international law firm based in London that advises businesses on deals, finance and disputes.
  opportunities: [graduate, internship]
- id: united-learning
  name: United Learning
  monogram: UL
  art: school
  sector: education
  website: https://unitedlearning.org.uk
  description: A group of primary and secondary schools across England that also trains new teachers.
  opportunities: [graduate, entry_role]
- id: greater-manchester-police
  name: Greater Manchester Police
  monogram: GM
  art: police_car
  sector: public-service
  website: https://www.gmp.police.uk
  description: The police force for Greater Manchester, with officers, detectives, call handlers and forensic staff.
  opportunities: [apprenticeship, entry_role, volunteering]
- id: london-fire-brigade
  name: London Fire Brigade
  monogram: LF
  art: fire_engine
  sector: public-service
  website: https://www.london-fire.gov.uk
  description: London’s fire and rescue service. It responds to emergencies and works to prevent fires in homes and businesses.
  opportunities: [apprenticeship, entry_role]
- id: bbc
  name: BBC
  monogram: B
  art: studio_microphone
  sector: media
  website: https://careers.bbc.co.uk
  description: The UK’s public service broadcaster, making television, radio and online content in all four nations.
  opportunities: [apprenticeship, entry_role]
- id: aardman
  name: Aardman
  monogram: Aa
  art: clapper_board
  sector: media
  website: https://www.aardman.com
  description: A Bristol animation studio, known for stop-motion films and series such as Wallace & Gromit and Shaun the Sheep.
  opportunities: [entry_role]
- id: national-theatre
  name: National Theatre
  monogram: NT
  art: performing_arts
  sector: arts
  website: https://www.nationaltheatre.org.uk
  description: Makes plays on London’s South Bank, with its own workshops for sets, props and costumes, and tours them widely.
  opportunities: [apprenticeship, entry_role]
- id: football-association-of-wales
  name: Football Association of Wales
  monogram: FA
  art: soccer_ball
  sector: sport
  website: https://faw.cymru
  description: Governs football in Wales, runs the national teams and trains coaches and referees.
  opportunities: [entry_role, volunteering]
- id: whitbread
  name: Whitbread
  monogram: W
  art: bellhop_bell
  sector: hospitality
  website: https://www.whitbreadcareers.com
  description: The hospitality company that owns Premier Inn hotels.
  opportunities: [apprenticeship, entry_role]
- id: tesco
  name: Tesco
  monogram: T
  art: shopping_cart
  sector: retail
  website: https://www.tesco-careers.com
  description: A supermarket group with shops, online deliveries and distribution centres across the UK.
  opportunities: [apprenticeship, graduate, entry_role]
- id: translink
  name: Translink
  monogram: Tr
  art: train
  sector: transport
  website: https://www.translink.co.uk
  description: Runs public bus, coach and rail services in Northern Ireland.
  opportunities: [apprenticeship, entry_role]
- id: easyjet
  name: easyJet
  monogram: E
  art: airplane_departure
  sector: transport
  website: https://careers.easyjet.com
  description: An airline based at Luton that flies short routes around the UK, Europe and nearby countries.
  opportunities: [apprenticeship, entry_role]
- id: national-trust
  name: National Trust
  monogram: NT
  art: butterfly
  sector: environment
  website: https://www.nationaltrustjobs.org.uk
  description: A charity that looks after countryside, coast, gardens and historic places in England, Wales and Northern Ireland.
  opportunities: [apprenticeship, entry_role, volunteering]
- id: pdsa
  name: PDSA
  monogram: P
  art: dog
  sector: animals
  website: https://www.pdsa.org.uk
  description: A veterinary charity whose pet hospitals treat the animals of people who struggle to pay for care.
  opportunities: [entry_role, volunteering]
- id: sse
  name: SSE
  monogram: S
  art: high_voltage
  sector: energy
  website: https://careers.sse.com
  description: An energy company based in Perth that runs wind farms, hydro stations and electricity networks.
  opportunities: [apprenticeship, graduate, internship]
- id: toni-and-guy
  name: TONI&GUY
  monogram: TG
  art: scissors
  sector: beauty
  website: https://toniandguy.com
  description: A hairdressing business that began in London, with salons around the UK and its own training academy.
  opportunities: [apprenticeship, entry_role]
