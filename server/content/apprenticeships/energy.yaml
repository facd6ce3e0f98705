- reference: ST0161
  title: Energy manager
  sector: energy
  art: sun
  level: 3
  duration_months: 24
  includes_degree: false
  summary: Find where buildings waste energy and help to cut their bills.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0161-v1-2

- reference: ST0289
  title: Nuclear scientist and nuclear engineer
  sector: energy
  art: radioactive
  level: 6
  duration_months: 36
  includes_degree: true
  summary: Earn a degree while helping to keep nuclear sites safe.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0289-v1-0

- reference: ST0322
  title: Refrigeration air conditioning and heat pump engineering technician
  sector: energy
  art: hot_springs
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Install and service the systems that keep buildings and food cool or warm.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0322-v1-3

- reference: ST0380
  title: Nuclear technician
  sector: energy
  art: radioactive
  level: 5
  duration_months: 36
  includes_degree: false
  summary: Monitor, test and maintain equipment on a nuclear site.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0380-v1-1

- reference: ST0876
  title: Water process operative
  sector: energy
  art: droplet
  level: 2
  duration_months: 18
  includes_degree: false
  summary: Run and check the equipment at a water or sewage works.
  url: https://skillsengland.education.gov.uk/apprenticeships/st0876-v1-0

- reference: ST1020
  title: Low carbon heating technician
  sector: energy
  art: hot_springs
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Plan, fit and service heat pumps and similar heating.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1020-v1-2

- reference: ST1291
  title: Water industry treatment process technician
  sector: energy
  art: droplet
  level: 3
  duration_months: 36
  includes_degree: false
  summary: Control the processes that clean drinking water or sewage.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1291-v1-1

- reference: ST1330
  title: Power industry overhead linesperson
  sector: energy
  art: high_voltage
  level: 3
  duration_months: 30
  includes_degree: false
  summary: Build and repair power lines on poles and pylons.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1330-v1-2

- reference: ST1332
  title: Power industry distribution cable jointer
  sector: energy
  art: high_voltage
  level: 3
  duration_months: 30
  includes_degree: false
  summary: Join and mend the electricity cables that run underground.
  url: https://skillsengland.education.gov.uk/apprenticeships/st1332-v1-1
