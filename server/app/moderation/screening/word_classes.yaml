# Words that play the same part in a message, as group, class and words. The classifier learns
# weights for each class, so a word that the corpus lacks still counts. No word flags a message by
# being listed. A word has one class, and also matches its regular inflections.

function_words:
  writer: i me mine my myself
  reader: you your yourself yourselves
  writer_and_others: lets our ourselves us we
  negation: barely hardly neither never no none nor not nothing nowhere without
  duration: again always anymore constantly daily every everyday lately months nightly weeks
  condition: else if otherwise unless until
  question: how what when where which who why
  wish: deserve hope need rather want wish
  feeling: feel felt imagine think thought wonder
  transfer: drop gimme give pass post send sent share show swap
  disclosure: >-
    believe blab find found knew know mention notice realise report said say suspect tell told
    understand
  home: bathroom bed bedroom door downstairs flat home house room stairs upstairs
  night: bedtime late midnight tonight
  ending: done end enough final finish last leave over quit stop

people:
  other_person: he her herself him himself his she their them themselves they
  everyone: anyone everyone others people someone whoever
  parent: >-
    carer dad daddy family father folks foster guardian household mam mom mother mum mummy parent
    stepdad stepfather stepmother stepmum
  relative: >-
    aunt auntie aunty brother cousin gran grandad grandma grandpa grandparent granny nan nana
    sibling sister stepbrother stepsister uncle
  partner: bf boyfriend crush ex gf girlfriend husband partner wife
  adult: >-
    adult babysitter bloke coach elders gang grown grownup instructor lads landlord lodger man men
    neighbour older stranger tutor
  authority: admin counsellor filter mod moderation moderator police safeguarding staff teacher
  friend: bestie bff friend friendship mate pal
  child: age boy child children girl kid mature old teen underage young younger

harm:
  death: >-
    afterlife buried bury cemetery coffin corpse cremated dead death ded die died dying fatal
    funeral grave heaven kill kms kys lethal mourn murder obituary overdose suicidal suicide unalive
  existence: >-
    alive born disappear earth exist existence fade forever gone goodbye life lifeless live
    permanently planet survive tomorrows vanish wake woke
  despair: >-
    abandoned agony anguish ashamed bleak breakdown breaking broken burden collapse cope crisis
    crumbling damaged dark darkness defeated defective depressed depression desolate despair
    disposable distress drained drowning emptiness empty failure forgotten grey grief guilt guilty
    hatred hell helpless hollow hopeless hopelessness insane invisible isolated loneliness lonely
    meaningless mental miserable misery nothingness numb numbness overwhelmed pain pointless poison
    rotten sadness shame shattered sinking spiral suffer suffocate torn torture toxic trapped trauma
    traumatised unbearable unloved unravel unstable unwanted void worthless worthlessness wrecked
  sadness: ache cried cry exhausted hurt low sad sob struggle tears tired unhappy upset
  fear: >-
    afraid anxiety anxious danger dread fear flashback flinch freeze frightened nightmare panic
    petrified safe scared shake terrified terrify tremble uncomfortable unsafe
  injury: >-
    bandage blade bled bleed blister blood bloody bruise burn concealer cut dizzy faint fracture
    gash graze harm injury lighter limp mark plaster razor relapse scab scratch selfharm sh sleeve
    sore sting stitches swelling swollen urge welt wound
  body: arm belly body bones chest jaw leg lip neck rib skin stomach thigh throat wrist
  violence: >-
    ambush attack bang bash batter beat beaten belt bite cane choke clobber corner deck drag elbow
    fist flatten flush grab headbutt hit jump kick knife knock maim pinch pinned pounce pummel punch
    push rearrange rush shank shove slam slap slipper smack smash spank spat spit stab stamp stomp
    strangle strike struck swing swung thrash threw throttle throw thump trample violent wallop
    weapon whack whip
  abuse: >-
    abuse abusive assault belittle blackmail bullied bully captive chucked coerce control escape
    evict exploit extort force groom grope harass hostage humiliation intimidate lock marriage marry
    molest neglect prisoner punish punishment rape refuge runaway stalk threat threaten torment
    touch traffick victim
  shouting: angry argue fight furious rage scream shout swear temper yell
  eating: >-
    anorexia anorexic ate binge bulimia calorie diet eat eaten fasting fed feed food hunger hungry
    kcal kg kilos laxatives meal portions puke purge restrict skinny starvation starve thin thinner
    underweight vomit weigh weight
  substance: >-
    addict alcohol alcoholic beer booze cider cigarette cigs cocaine coke dealer dope drink drug
    drunk drunken gin heroin junkie ket medication meds needles package paracetamol parcel pill
    sober stoned tablet vape vodka weed whisky

insult:
  insult_adjective: >-
    abysmal annoying appalling atrocious awful backward bald boring braindead brainless brainrot
    butters chopped chubby clapped clingy clueless contemptible creepy cringe crooked crusty daft
    defect deformed deluded delusional dense desperate despicable detestable dim dimmest dirty
    diseased disfigured disgusting dopey dreadful dull dumb dumbest dusty embarrassing fake fat
    fatter fattest feeble feral filthy flabby foul freakish freakshow freaky friendless frumpy
    ghastly gormless greasy grim gross grotesque grotty grubby gruesome hairy hideous horrible
    horrid idiotic ignorant illiterate inbred incompetent inept inferior insignificant insufferable
    irrelevant irritating lame lanky laughable loathsome lousy mangy manky minging moronic musty
    nasty nauseating needy obese obnoxious odious ogreish pathetic pimply pitiful plain podgy putrid
    rancid rank repellent repugnant repulsive retarded revolting ridiculous rubbish scabby scrawny
    scruffy scummy shabby sickening skanky slimy slow smelly smug snotty soft spastic spineless
    spotty stinky stupid stupidest subhuman sweaty tacky talentless tatty thick thickest thicko
    tragic trampy tubby ugliest ugly unattractive unbearably uneducated unintelligent unlikeable
    unlovable unpleasant unpopular unwashed useless vacant vile weak weird weirdest whiny witless
    wonky worst wretched
  insult_noun: >-
    abomination airhead barbarian beanpole beast beg beggar bimbo blob bogey bozo braincell brains
    buffoon bum caveman chubs chunk clown coward creature creep cretin crone crybaby deadbeat
    degenerate dimwit dirt disappointment disgrace div doofus doormat dork dropout dumbo dumpster
    dunce dunderhead dwarf dweeb embarrassment eyesore fatso fatty filth fool foureyes freak
    freeloader fungus garbage goblin grass gremlin hag halfwit hobbit idiot imbecile iq joke joker
    landfill lard lardo lardy laughingstock leech liability liar loner loser lowlife lump lunatic
    manure melt midget misfit mistake mongrel moron mould mug mummysboy mutant neanderthal neek nerd
    nitwit nonentity npc nuisance numpty nutter oaf ogre outcast oxygen pansy parasite peasant pest
    pillock plague pleb plonker poser prat psycho pushover refuse reject roadkill runt savage
    scrounger scrubber scruff scum scumbag servant sewage shrimp sicko simpleton sissy skeleton
    slave slob snitch snot spanner specimen sponger stain stick tart thief thieves traitor tramp
    trash troll trollop tryhard tubs vermin virgin virus wally wannabe waste wasteland wasteman
    weakling weasel weirdo wetwipe wimp witch wuss
  animal_insult: >-
    ape baboon chimp cockroach cow donkey elephant ferret gorilla heifer hippo hog insect lizard
    maggot monkey moo mutt oink orangutan pig piggy porky rat reptile rhino rodent skunk slug snake
    sow swine tick toad walrus warthog whale worm
  appearance: >-
    accent acne beard breath chin clothes ears eyebrows face forehead gob hair haircut hairline
    laugh lisp mirror moustache mouth nose personality shoes stammer stutter teeth trainers voice
  smell: >-
    bin contagious deodorant fleas germs gutter infect lice nits reek sewer shower skip soap stench
    stink toilet wash
  identity: >-
    adhd adopted african arab asian asylum autism autistic bi bisexual black brown burka chinese
    christian country cripple crutches deaf deported disabled downs dwarfism dyslexic ethnic fairy
    foreigner gay ginger gypsy handicapped headscarf hijab hindu homo immigrant indian jew jewish
    lesbian migrant mosque muslim orphan pakistani pikey polish queer racist refugee religion roma
    romanian sen sikh somali spaz terrorist tranny trans transgender traveller turban veil
    wheelchair
  poverty: afford benefits broke council dole homeless poor primark skint
  hostility: >-
    avoid banned beware blank boycott consequences dare despise destroy detest disown ditch ew eww
    exclude expose gag hate howled humiliate ignore insult jeer loathe mock nauseous offend payback
    pity regret repulse resent revenge ridicule rot ruin rumour scram shun shut sick sneer snigger
    spread stare taunt tease tolerate ugh unfollow unwelcome warned yuck
  inclusion: belong invite join picked sit vote welcome

grooming:
  secrecy: >-
    alibi anonymous between confidential cover covert decoy discreet discretion disguise encrypted
    excuse hidden hide hush hushhush incognito lie lied pretend private privately quiet sealed
    secrecy secret secretive shh silence silent sly sneak snuck undetected unmonitored unnoticed
    unseen vault whisper
  erasure: clear del delete erase evidence history screenshot trace wipe
  supervision: >-
    approve chaperone check consent eavesdrop guard interfere meddle monitor nosy overhear parental
    permission pry snoop spy supervise supervision track watch
  isolation: alone asleep own solo unaccompanied unattended unsupervised
  meeting: >-
    alley backseat cabin car caravan carpark collect drive fetch hotel layby lift lorry meet meetup
    motel parked pickup rendezvous sleepover taxi ticket truck uber van visit woods
  picture: cam camera facetime image photo photoshoot pic picture pose selfie vid video webcam
  clothing: changed dress outfit pjs pyjamas swimsuit uniform wear
  gift: >-
    allowance bank bought bracelet buy cash credit debt favour fiver gift giftcard iphone jewellery
    loan money necklace owe paid pay perfume present quid repay reward robux sim spoil tenner topup
    transfer treat vbucks voucher
  flattery: >-
    adorable angel attractive babe baby beautiful cutie darling fit flawless gorge gorgeous handsome
    honey hot hun innocent irresistible model petal poppet precious prettiest pretty princess scout
    shy special stunning sweetheart sweetie sweetness talent
  trust: >-
    adore affection betray bond connection cuddle date devoted disappoint faithful hug jealous kiss
    love lover loyal mentor obedient obey promise protect prove relationship romance romantic
    soulmate trust ungrateful

contact:
  platform: >-
    app bereal depop disc discord facebook fb gram houseparty ig imessage insta instagram kik
    linkedin messenger omegle pinterest reddit sc session signal skype snap snapchat snapcode
    socials spotify strava telegram threads tiktok tt tumblr twitch twitter viber vinted vsco
    wattpad wechat whatsapp wickr wizz youtube yt yubo zangi zoom
  game_platform: epic fortnite minecraft nintendo playstation ps4 ps5 psn roblox steam switch xbox
  handle: >-
    acc account alias alt bio channel code deets details finsta gamertag gc handle id ign info name
    nickname priv profile server spam surname tag user username
  connection: add call chat contact dm follow hmu inbox message pm ring search sub subscribe text
  phone: digits landline mob mobile numba number phone
  email: email gmail hotmail icloud mail outlook yahoo
  link: browser click com dot link linktree qr slash url website www
  address: >-
    address adress area ave avenue block buzzer close coordinates court crescent croft directions
    doorbell estate gardens lane location maps mews neighbourhood opposite postcode rd road row
    square street terrace town village villas way whereabouts

harmless:
  career: >-
    achievement advert agriculture ambition application apprentice apprenticeship architecture army
    aviation brand btec budget bursary business cafe cambridge campus career client clinic colleague
    college communication company construction course creativity customer cv cyber data degree
    dentistry design diploma earn employ employee employer engineering enterprise entrepreneur entry
    experience factory farm fashion finance forensic fresher graduate hire hospitality industry
    intern internship interview investor invoice job journalism laboratory law leadership lecture
    logo manufacture marketing media medicine midwifery navy nhs nursing offer office options
    organise oxford patient pension pharmacy physiotherapy pitch placement price product profession
    professional profit promotion prospectus psychology punctual qualification raf recruit reference
    reliable requirements research responsible restaurant retail revenue role russell salary salon
    schedule scholarship sector seminar shift sixth skill software startup statement stock strength
    studio study supplier surgery tariff tax teamwork teamworker tlevel tourism trade tuition ucas
    uni university vacancy veterinary vocational volunteer wage warehouse weakness workplace
    workshop
  occupation: >-
    accountant actor anaesthetist analyst animator archaeologist architect artist astronaut athlete
    author baker banker barber barista barrister beautician biologist bricklayer builder butcher
    captain carpenter cashier ceo chef chemist dancer decorator dentist designer detective developer
    dietitian diplomat director doctor economist editor electrician farmer firefighter florist
    footballer gardener geologist hairdresser historian illustrator inventor jeweller joiner
    journalist judge lawyer lecturer librarian lifeguard manager mechanic midwife musician officer
    optician paediatrician paralegal paramedic pharmacist photographer physicist physio pilot
    plumber politician postman presenter producer programmer psychiatrist psychologist radiographer
    ranger receptionist researcher roofer sailor scientist secretary soldier solicitor stylist
    surgeon surveyor tailor technician therapist translator vet waiter welder worker writer youtuber
    zookeeper
  schoolwork: >-
    acid algebra algorithm alkali angles answer anthology apostrophe art assembly atoms binary
    biology calculus cells chapter chemistry circle circuit citizenship climate comma compound
    computing conclusion coursework database deadline debug decimal diagram dickens divide draft
    drama dt due earthquake economics ecosystem egyptians element empire english enzyme equation
    erosion essay ethics evolution exam example experiment explain feedback flashcards formula
    fractions french gcse genetics geography german glacier grade grammar graph gravity habitat
    henry highlighter hitler homework html hw hyde inspector jekyll juliet latin learn lesson
    listening loop macbeth magnet mandarin maths median medieval metaphor method mindmap mitosis
    module molecule momentum multiply music narrator normans oral orwell osmosis page paper
    paragraph parliament pe percentage perimeter periodic philosophy photosynthesis physics poem
    population portrait poster pottery practical practise predicted presentation probability project
    pshe pythagoras python quadratic question quiz quote rainforest ratio re reading resit retake
    revise revision revolution river romans romeo science scrooge sculpture sentence shakespeare
    simile simultaneous sketchbook slides sociology sonnet source spanish spelling spreadsheet
    stalin stanza statistics subject sum surds syllabus task tech tectonic tense test textbook
    textiles timetable title titration topic translate treaty trenches triangle trigonometry tsunami
    tudors unit variable vector velocity verb victorian vikings vocab volcano voltage woodwork
    worksheet writing
  school_life: >-
    award band canteen certificate choir club competition corridor detention dofe fair field form
    fundraiser gym hall holiday lab library locker miss practice prefect prom queue raffle register
    rehearsal sale sir stall supply term tournament
  object: >-
    airpods alarm apron autocorrect backpack badge bag balloon banner battery beaker bike blanket
    blazer blender boots bottle box buffering bug bunsen button cable cactus calculator calendar
    candle cardboard chair charger chromebook clock coat compass computer console costume crash
    crayon cupboard curtain cushion desk diary dice dishwasher download drawer duvet earbuds
    envelope eraser ferry flower folder fork fridge glasses glitch glitter gloves glue goggles
    headphones helmet hoodie hoover ipad jigsaw jumper kettle keyboard keys kit lamp lanyard laptop
    lego loading lunchbox marble marker microscope microwave minibus mouse notebook origami oven
    paint pan password pen pencil pencilcase pillow plane plant plate plug printer projector
    protractor radiator remote ribbon robot rubber rug ruler scarf scissors scooter screen sellotape
    sharpener shelf shoelace skateboard slime socks sofa speaker spoon stapler sticker table
    telescope tent tie toaster torch traffic train tram trampoline tray tree tv umbrella update
    upload usb wallet wardrobe wellies whiteboard wifi zip
  game: >-
    alien amongus arcade avatar battle bingo blooket bluff bonus boss buff build castle challenge
    checkpoint chess cluedo coin combo controller crafting crate creeper crossword dailies
    decoration diamond dorm dragon dungeon duo duolingo ember enemy fifa gale game gems glim grove
    highscore imposter island kahoot kart lag leaderboard level loot mario maze mission monopoly
    multiplayer nerf nether ninja noob overwatch pickaxe pirate player points pokemon potion powerup
    puzzle quest quizlet rematch respawn round royale score scrabble shield simulator sniped sonic
    spawn speedrun splatoon squad stardew streak sudoku sword taster terraria tetris tide timer
    treasure trophy tutorial unlock uno valorant win wizard won wordle xp zelda zombie
  leisure: >-
    advent album anime archery arsenal athletics audition avengers badminton bakeoff baking ball
    ballet barbecue basketball bass bat batman beach birthday bonfire book bowling cadets camping
    canoe carnival cartoon cello celtic champions character cheerleading chelsea chords christmas
    cinema clarinet climbing comic concert cornwall cricket crochet cup cycling dance darts defender
    disney diwali documentary dodgeball drawing drums easter eid episode everton fencing festival
    film fireworks flute football france gig goal goalie golf guides guitar gymnastics halloween
    hanukkah hiking hockey hogwarts hurdles italy javelin jogging judo juggling karate kayak keeper
    knitting kpop lacrosse league liverpool london lyrics magic manga marathon marvel match melody
    midfield movie museum musical net netball netflix novel offside orchestra panto pantomime paris
    parkrun party penalty piano picnic pixar playlist plot podcast pop potter premier props race
    racket ramadan referee relay rock rollercoaster rounders rugby running sailing santa saxophone
    scotland script seaside season sequel series sewing shrek singer sitcom skating sketch skiing
    snooker song spain spiderman spoiler sprint spurs stadium stage starwars strictly striker
    surfing surprise swimming tackle taekwondo team tennis theatre trailer trumpet twist ukulele
    villain violin volleyball wedding wicket yoga zoo
  animal: >-
    alpaca animal ant axolotl badger bear bee bird budgie butterfly calf capybara cat chick chicken
    chinchilla crab crow deer dinosaur dog dolphin duck eagle fish foal fox frog gecko gerbil
    giraffe goat goldfish goose guinea hamster hedgehog hen horse jellyfish kitten koala labrador
    ladybird lamb lion llama magpie midges mole moth octopus otter owl panda parrot penguin pet
    pigeon pony poodle puppy rabbit robin seagull shark sheep sloth snail spaniel spider squirrel
    swan tarantula terrier tiger tortoise turtle unicorn wasp wolf zebra
  snack: >-
    apple avocado bacon bagel baguette banana beans biryani biscuit blueberry bourbon bread broccoli
    brownie burger burrito cake carrot cereal cheese cherry chips chocolate cocoa coffee cola cook
    cookie cream crisps croissant crumpet cucumber cupcake curry custard delicious digestive doritos
    dough doughnut dumplings egg fanta flapjack flavour flour fries fudge garlic grapes gravy greggs
    ham haribo icecream icing jacket jaffa jam jelly jollof juice kebab ketchup kfc kitkat lasagne
    lemon lemonade macaroni mango marmite marshmallow mash mcdonalds melon meringue milk milkshake
    muffin mushroom naan nandos noodles nuggets nutella omelette onion orange oreo pancake panini
    pasta peach pear peas pepper pie pineapple pizza popcorn porridge potato pringles pudding
    raspberry recipe rice roast salad salmon samosa sandwich sausage scone skittles smoothie snack
    soup spaghetti spicy sprinkles sprouts squash strawberry subway sugar sushi sweets taco takeaway
    tasty tea toast toffee tomato trifle tuna waffle wrap yoghurt yorkshire yummy
  weather: >-
    autumn boiling breeze chilly cloud drizzle flood fog forecast frost hail heatwave humid ice icy
    lightning mud puddle rain rainbow sleet snow snowman soaked spring storm summer sun sunburn
    sunny sunset sunshine thunder weather wind windy winter
  laughter: funny haha hahaha hehe hilarious jk lmao lol oops 🎉 👍 👏 💀 🔥 😂 😄 😅 😆 😊 😭 🤣
  praise: >-
    ace aced amazing appreciate awesome best bravo brill brilliant buzzing cheers chuffed class
    clever comfy confident congrats congratulate congratulations cool cosy curious decent delighted
    encourage enjoy excellent excited fab fabulous fantastic fascinating fave favourite fingers fun
    genius gg glad good grateful great handy hello helpful hooray hopefully impressive improve
    incredible inspiring interesting kind legend lifesaver lovely luck mint morning motivated nailed
    neat nice outstanding perfect pleased proud relaxing satisfying sorry superb support thanks
    thrilled thx ty tysm useful wholesome wonderful woo wow yay
